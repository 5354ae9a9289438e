import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { Failure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { Tone } from '../../theme/palettes';
import { useDraftPrices } from './useDraftPrices';
import type { ProductForm } from './useProductForm';

interface SaveBarProps {
  form: ProductForm;
  failure?: Failure;
  uploading: boolean;
  /** `warning` is what speaks against the price, if anything does. */
  onSave(warning?: string): void;
}

/** The form is long, so whatever stops a save or speaks against it is repeated here. */
export function SaveBar({ form, failure, uploading, onSave }: SaveBarProps): ReactElement {
  const { t, format } = useWords();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const prices = useDraftPrices(form);
  const warning = prices?.oddPurity
    ? t('productEdit.preview.oddPurity')
    : prices?.loss && t('productEdit.preview.loss');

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
    return warning && line('caution', warning);
  };

  return (
    <PinnedBar
      label={t('productEdit.preview.price')}
      figure={prices && format.lira(prices.price)}
      note={note()}
    >
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        disabled={uploading}
        onPress={() => onSave(warning)}
      />
    </PinnedBar>
  );
}
