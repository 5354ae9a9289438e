import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { Failure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { priceRangeText } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { Tone } from '../../theme/palettes';
import { priceDoubt, type Doubt } from './saveDoubts';
import { useDraftPrices } from './useDraftPrices';
import type { ProductForm } from './useProductForm';

interface SaveBarProps {
  form: ProductForm;
  failure?: Failure;
  uploading: boolean;
  /** `doubt` is what speaks against the price, if anything does. */
  onSave(doubt?: Doubt): void;
}

/** The form is long, so whatever stops a save or speaks against it is repeated here. */
export function SaveBar({ form, failure, uploading, onSave }: SaveBarProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const prices = useDraftPrices(form);
  const doubt = priceDoubt(words, prices);

  const line = (tone: Tone, text: string): ReactElement => (
    <Txt variant="label" tone={tone}>
      {text}
    </Txt>
  );
  const note = (): ReactNode => {
    if (uploading) return t('productEdit.images.wait');
    if (errors.sizes && form.getValues('sizes').length === 0) return line('down', t('problems.size_needed'));
    if (Object.keys(errors).length > 0) return line('down', t('errors.invalid_input'));
    if (failure?.code === 'record_changed') return line('caution', t('productEdit.changed.short'));
    if (failure && !failure.fields) return <FailureBanner error={failure} />;
    return doubt && line('caution', doubt.title);
  };

  return (
    <PinnedBar
      label={t('productEdit.preview.price')}
      figure={
        prices &&
        priceRangeText(
          words,
          prices.offers.map(({ price }) => price),
        )
      }
      note={note()}
    >
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        disabled={uploading}
        onPress={() => onSave(doubt)}
      />
    </PinnedBar>
  );
}
