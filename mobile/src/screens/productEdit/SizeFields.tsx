import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { shopSize } from '@gold-shop/core/catalogue/sizes';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormNumber } from '../../components/form/FormFields';
import { mmText } from '../../components/product/productWords';
import { FieldMessage } from '../../components/ui/FieldFrame';
import { IconButton } from '../../components/ui/IconButton';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { FieldPair } from './FieldPair';
import { addSizes, sizeAt, type SizeDraft, type SizesAdded } from './productDraft';
import { SizeAdder } from './SizeAdder';
import { SizesOffSale } from './SizesOffSale';
import type { ProductForm } from './useProductForm';

interface SizeRowProps {
  form: ProductForm;
  index: number;
  mm: number;
  held?: number;
  onRemove(): void;
}

function SizeRow({ form: { control }, index, mm, held = 0, onRemove }: SizeRowProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const size = mmText(words, mm);
  return (
    <Column style={styles.row}>
      <Row gap="xs" align="flex-start">
        <Column accessible style={styles.size}>
          <Txt variant="strong" tone="link">
            {size}
          </Txt>
          <Txt variant="note" tone="secondary">
            {shopSize(mm, language)}
          </Txt>
        </Column>
        <Column grow>
          <FieldPair>
            <FormNumber
              control={control}
              name={`sizes.${index}.stock`}
              label={t('productEdit.fields.stock')}
              spokenLabel={t('productEdit.sizes.stockOf', { size })}
              places={0}
              selectTextOnFocus
            />
            <FormNumber
              control={control}
              name={`sizes.${index}.grams`}
              label={t('productEdit.fields.grams')}
              spokenLabel={t('productEdit.sizes.gramsOf', { size })}
              places={4}
              suffix={t('productEdit.gramUnit')}
            />
          </FieldPair>
        </Column>
        <Column style={styles.lowered}>
          <IconButton
            bare
            icon="trash-outline"
            tone="down"
            label={t('productEdit.sizes.remove', { size })}
            onPress={onRemove}
          />
        </Column>
      </Row>
      {held > 0 && (
        <Txt variant="note" tone="caution" style={styles.held}>
          {t('productEdit.held', { held })}
        </Txt>
      )}
    </Column>
  );
}

interface SizeFieldsProps {
  form: ProductForm;
  /** As the edit started from them. */
  saved?: StaffProduct['sizes'];
  /** As last read: orders hold pieces without changing a product's version. */
  latest?: StaffProduct['sizes'];
  onTyping(typing: boolean): void;
}

export function SizeFields({ form, saved = [], latest = [], onTyping }: SizeFieldsProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { fields, replace, remove } = useFieldArray({ control: form.control, name: 'sizes' });
  const { errors } = useFormState({ control: form.control, name: 'sizes' });
  const isEmpty = fields.length === 0;
  const heldAt = (mm: number): number => sizeAt(latest, mm)?.held ?? 0;
  const offSale = saved
    .filter((size) => !sizeAt(fields, size.innerDiameterMm))
    .map((size) => ({ ...size, held: heldAt(size.innerDiameterMm) }));

  const add = (wanted: SizeDraft[]): SizesAdded => {
    const added = addSizes(form.getValues('sizes'), wanted);
    if (added.sizes) replace(added.sizes);
    return added;
  };

  return (
    <Section title={t('productEdit.sizes.title')}>
      <FieldMessage
        error={isEmpty ? errors.sizes && t('problems.size_needed') : undefined}
        hint={t(`productEdit.sizes.${isEmpty ? 'none' : 'optional'}`)}
      />
      {!isEmpty && (
        <Ledger>
          {fields.map(({ id, innerDiameterMm: mm }, index) => (
            <SizeRow
              key={id}
              form={form}
              index={index}
              mm={mm}
              held={heldAt(mm)}
              onRemove={() => remove(index)}
            />
          ))}
        </Ledger>
      )}
      <SizeAdder onAdd={add} onTyping={onTyping} />
      <SizesOffSale sizes={offSale} onPutBack={(size) => add([size])} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.lg, paddingTop: SPACE.md },
  size: { minWidth: 66, marginTop: SPACE.lg },
  lowered: { marginTop: SPACE.lg },
  held: { marginBottom: SPACE.md, marginRight: SPACE.lg },
});
