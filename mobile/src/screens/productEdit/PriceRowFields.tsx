import { canPriceProducts } from '@gold-shop/core/catalogue/productPrice';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormNumber } from '../../components/form/FormFields';
import { fieldErrorText } from '../../components/form/useSchemaForm';
import { Button } from '../../components/ui/Button';
import { SelectField } from '../../components/ui/SelectField';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords } from '../../i18n/useWords';
import { useRowNames, useRows } from '../../store/priceHooks';
import { coinsIn, proposedRows } from './draftPrices';
import type { ProductDraft } from './productDraft';
import type { ProductForm } from './useProductForm';

function CoinProposal({ form, onFollow }: { form: ProductForm; onFollow(id: string): void }): ReactNode {
  const { t } = useWords();
  const nameOf = useRowNames();
  const coins = proposedRows(useRows(), useWatch({ control: form.control }) as ProductDraft);
  if (coins.length === 0) return null;
  return (
    <SpokenBanner title={t('productEdit.row.proposal')} message={t('productEdit.row.proposalNote')}>
      {coins.map(({ id }) => (
        <Button
          key={id}
          kind="link"
          icon="link-outline"
          label={t('productEdit.row.follow', { name: nameOf(id) })}
          onPress={() => onFollow(id)}
        />
      ))}
    </SpokenBanner>
  );
}

/** What the product's price follows: the gram gold formula, or a row of the board. */
export function PriceRowFields({ form }: { form: ProductForm }): ReactElement {
  const words = useWords();
  const { t } = words;
  const nameOf = useRowNames();
  const { field, fieldState } = useController({ control: form.control, name: 'priceItemId' });
  const rows = useRows().filter((row) => canPriceProducts(row) && (row.visible || row.id === field.value));
  const followed = rows.find(({ id }) => id === field.value);
  const isCoin = followed?.group === 'coin';

  const follow = (id: string | null): void => {
    field.onChange(id);
    const count = coinsIn(
      rows.find((row) => row.id === id),
      form.getValues(),
    );
    form.setValue('priceItemQty', count, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <SelectField
        label={t('productEdit.fields.priceItemId')}
        options={[
          { value: null, label: t('productEdit.row.formula') },
          ...rows.map(({ id }) => ({ value: id, label: nameOf(id) })),
        ]}
        value={field.value}
        onChange={follow}
        error={fieldErrorText(words, fieldState.error)}
        hint={t(`productEdit.row.hints.${isCoin ? 'coin' : followed ? 'perGram' : 'formula'}`)}
      />
      {isCoin && (
        <FormNumber
          control={form.control}
          name="priceItemQty"
          label={t('productEdit.fields.priceItemQty')}
          places={0}
        />
      )}
      <CoinProposal form={form} onFollow={follow} />
    </>
  );
}
