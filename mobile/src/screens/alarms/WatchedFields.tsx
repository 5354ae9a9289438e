import { currenciesOf, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { Segments } from '../../components/ui/Choices';
import { SelectField } from '../../components/ui/SelectField';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useRowOptions } from '../../store/priceHooks';
import type { AlarmForm } from './useAlarmForm';

/** The item and, for the ounce, its currency. They share a row so that the target stays in view on a small phone. */
export function WatchedFields({ draft, watchInstead }: AlarmForm): ReactElement {
  const { t } = useWords();
  const currencies = currenciesOf(draft.itemId);
  const chooseItem = (itemId: ItemId): void => {
    if (itemId !== draft.itemId) watchInstead(itemId, currenciesOf(itemId)[0]);
  };

  return (
    <Row gap="lg">
      <Column style={{ flex: 5 }}>
        <SelectField
          label={t('alarms.edit.item')}
          options={useRowOptions(draft.itemId)}
          value={draft.itemId}
          onChange={chooseItem}
        />
      </Column>
      {currencies.length > 1 && (
        <Column style={{ flex: 4 }}>
          <Segments
            label={t('alarms.edit.currency')}
            options={currencies.map((code) => ({ value: code, label: t(`alarms.edit.units.${code}`) }))}
            value={draft.currency}
            onChange={(currency) => watchInstead(draft.itemId, currency)}
          />
        </Column>
      )}
    </Row>
  );
}
