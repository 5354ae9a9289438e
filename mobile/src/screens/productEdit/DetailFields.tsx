import { CATEGORIES, hasSizes, USUAL_PURITIES } from '@gold-shop/core/catalogue/catalogue';
import { caratOf } from '@gold-shop/core/catalogue/productPrice';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormNumber, FormText } from '../../components/form/FormFields';
import { caratText } from '../../components/product/productWords';
import { Segments, Tile } from '../../components/ui/Choices';
import { SwitchRow } from '../../components/ui/LedgerRows';
import { Ledger, Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { FieldPair } from './FieldPair';
import { PriceRowFields } from './PriceRowFields';
import type { ProductForm } from './useProductForm';

export function DetailFields({ form, held = 0 }: { form: ProductForm; held?: number }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { control } = form;
  // Whether a size is needed follows from these two.
  const { field: category } = useController({ control, name: 'category', rules: { deps: 'sizes' } });
  const { field: visible } = useController({ control, name: 'visible', rules: { deps: 'sizes' } });
  const purityMilli = useWatch({ control, name: 'purityMilli' });
  const carats = USUAL_PURITIES.map((value) => ({
    value,
    label: String(caratOf(value)),
    spokenLabel: caratText(words, value),
  }));
  const number = (
    name: 'grams' | 'laborFeeTry' | 'purityMilli',
    places: number,
    suffix: string,
  ): ReactElement => (
    <FormNumber
      control={control}
      name={name}
      label={t(`productEdit.fields.${name}`)}
      places={places}
      suffix={suffix}
    />
  );

  return (
    <Section title={t('productEdit.details')}>
      <Row wrap align="stretch" role="radiogroup" aria-label={t('productEdit.fields.category')}>
        {CATEGORIES.map((value) => (
          <Tile
            key={value}
            selected={value === category.value}
            onSelect={() => category.onChange(value)}
            style={{ flexGrow: 1, flexBasis: '45%' }}
          >
            <Txt variant={value === category.value ? 'strong' : 'value'}>
              {t(`catalogue.categories.${value}`)}
            </Txt>
          </Tile>
        ))}
      </Row>
      <Panel>
        <FormText control={control} name="name" label={t('productEdit.fields.name')} autoCapitalize="words" />
        <FormText
          control={control}
          name="code"
          label={t('productEdit.fields.code')}
          hint={t('productEdit.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FieldPair>
          {number('grams', 4, t('productEdit.gramUnit'))}
          {number('laborFeeTry', 2, '₺')}
        </FieldPair>
        <Column gap="xs">
          <Txt variant="label" tone="secondary" aria-hidden>
            {t('productEdit.carat')}
          </Txt>
          <Segments
            label={t('productEdit.carat')}
            options={carats}
            value={purityMilli}
            onChange={(value) =>
              form.setValue('purityMilli', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Column>
        <FieldPair>
          {number('purityMilli', 0, '‰')}
          {!hasSizes(category.value) && (
            <FormNumber
              control={control}
              name="stock"
              label={t('productEdit.fields.stock')}
              places={0}
              hint={held > 0 ? t('productEdit.held', { held }) : undefined}
            />
          )}
        </FieldPair>
        <PriceRowFields form={form} />
        <FormText
          control={control}
          name="description"
          label={t('productEdit.fields.description')}
          hint={t('productEdit.descriptionHint')}
          multiline
        />
      </Panel>
      <Ledger>
        <SwitchRow
          label={t('productEdit.fields.visible')}
          note={t('productEdit.hiddenNote')}
          value={visible.value}
          onChange={visible.onChange}
        />
      </Ledger>
    </Section>
  );
}
