import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput, StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Banner } from '../../components/ui/Marks';
import { TwoColumns, useTwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { DetailFields } from './DetailFields';
import { ImageFields } from './ImageFields';
import { PricePreview } from './PricePreview';
import { SaveBar } from './SaveBar';
import { lostSizesDoubt, oneQuestion, weightDoubt, type Doubt } from './saveDoubts';
import { SizeFields } from './SizeFields';
import { useImageUploads } from './useImageUploads';
import { useProductForm } from './useProductForm';

interface ProductEditorProps {
  /** It follows the server, which keeps the held pieces current; the form starts from its first value. */
  product?: StaffProduct;
  /** For a new product: the one that it is a copy of. */
  original?: StaffProduct;
}

export function ProductEditor({ product, original }: ProductEditorProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { confirm, toast } = usePrompts();
  const { measure, columnWidth } = useTwoColumns();
  const { form, record, failure, conflict, scrollRef, send } = useProductForm(product, original);
  const uploads = useImageUploads(form);
  const isSized = hasSizes(useWatch({ control: form.control, name: 'category' }));
  const [sizeTyped, setSizeTyped] = useState(false);
  const sizeUnadded = isSized && sizeTyped;
  const uploading = uploads.underWay.length > 0;
  const leave = useLeaveGuard(form.formState.isDirty || uploading || sizeUnadded);

  const save = async (input: ProductInput, priceDoubt?: Doubt): Promise<void> => {
    Keyboard.dismiss();
    const doubts = [
      lostSizesDoubt(words, input, record),
      weightDoubt(words, input, record),
      input.visible ? priceDoubt : undefined,
    ];
    const question = oneQuestion(words, doubts, sizeUnadded);
    if (question && !(await confirm({ ...question, destructive: doubts.some(Boolean) }))) return;
    if (!(await send(input))) return;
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
          onSave={(doubt) => void form.handleSubmit((input) => save(input, doubt))()}
        />
      }
    >
      {conflict && <ChangedMeanwhile conflict={conflict} />}
      {original && <Banner message={t('productEdit.copyNote', { name: original.name })} />}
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
