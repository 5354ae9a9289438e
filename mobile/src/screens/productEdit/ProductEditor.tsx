import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput, StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { TwoColumns, useTwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { DetailFields } from './DetailFields';
import { ImageFields } from './ImageFields';
import { PricePreview } from './PricePreview';
import { SaveBar } from './SaveBar';
import { SizeFields } from './SizeFields';
import { useImageUploads } from './useImageUploads';
import { useProductForm } from './useProductForm';

/** `product` follows the server, which keeps the held pieces current; the form starts from its first value. */
export function ProductEditor({ product }: { product?: StaffProduct }): ReactElement {
  const { t } = useWords();
  const { confirm, toast } = usePrompts();
  const { measure, columnWidth } = useTwoColumns();
  const { form, record, failure, conflict, scrollRef, send } = useProductForm(product);
  const uploads = useImageUploads(form);
  const isSized = hasSizes(useWatch({ control: form.control, name: 'category' }));
  const [sizeTyped, setSizeTyped] = useState(false);
  const sizeUnadded = isSized && sizeTyped;
  const uploading = uploads.underWay.length > 0;
  const leave = useLeaveGuard(form.formState.isDirty || uploading || sizeUnadded);

  const mayDropSize = (): Promise<boolean> =>
    confirm({
      title: t('productEdit.sizes.unadded.title'),
      body: t('productEdit.sizes.unadded.body'),
      confirmLabel: t('productEdit.sizes.unadded.confirm'),
    });
  const maySellDespite = (warning: string): Promise<boolean> =>
    confirm({
      title: warning,
      body:
        t('productEdit.preview.saleStarts') +
        (sizeUnadded ? ` ${t('productEdit.sizes.unadded.title')}.` : ''),
      confirmLabel: t('productEdit.preview.sellAnyway'),
      destructive: true,
    });

  const save = async (input: ProductInput, warning?: string): Promise<void> => {
    Keyboard.dismiss();
    // One question at most: iOS may refuse a sheet while another is closing.
    const agreed = await (warning && input.visible ? maySellDespite(warning) : !sizeUnadded || mayDropSize());
    if (!agreed || !(await send(input))) return;
    toast(t('common.saved'));
    leave();
  };

  return (
    <Screen
      title={t(product ? 'productEdit.editTitle' : 'productEdit.newTitle')}
      eyebrow={t('common.staff')}
      measure={measure}
      scrollRef={scrollRef}
      footer={
        <SaveBar
          form={form}
          failure={failure}
          uploading={uploading}
          onSave={(warning) => void form.handleSubmit((input) => save(input, warning))()}
        />
      }
    >
      {conflict && <ChangedMeanwhile conflict={conflict} />}
      <TwoColumns
        first={
          <>
            <DetailFields form={form} held={product?.held} />
            <ImageFields form={form} uploads={uploads} width={columnWidth} />
          </>
        }
        second={
          <>
            {isSized && (
              <SizeFields form={form} saved={record?.sizes} latest={product?.sizes} onTyping={setSizeTyped} />
            )}
            <PricePreview form={form} />
          </>
        }
      />
    </Screen>
  );
}
