import { hasHours } from '@gold-shop/core/shop/openingHours';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormNumber } from '../../components/form/FormFields';
import { SwitchRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { toOpeningHours, type ShopForm } from './shopValues';

export function SalesFields({ form: { control } }: { form: ShopForm }): ReactElement {
  const { t } = useWords();
  const { value, onChange } = useController({ control, name: 'sellOnlyWhenOpen' }).field;
  const hoursEntered = hasHours(toOpeningHours(useWatch({ control, name: 'hours' })));
  return (
    <Section title={t('shop.edit.sales')}>
      <Ledger>
        <SwitchRow
          label={t('shop.fields.sellOnlyWhenOpen')}
          note={t(value && !hoursEntered ? 'shop.edit.needsHours' : 'shop.edit.whenOpenNote')}
          value={value}
          onChange={onChange}
        />
      </Ledger>
      <Column style={{ marginTop: SPACE.md }}>
        <FormNumber
          control={control}
          name="dailyLimitTry"
          label={t('shop.fields.dailyLimitTry')}
          places={2}
        />
        <Txt variant="note" tone="secondary">
          {t('shop.edit.limitNote')}
        </Txt>
      </Column>
    </Section>
  );
}
