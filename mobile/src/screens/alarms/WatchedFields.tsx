import { currenciesOf, SIDES, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { Segments, Tile } from '../../components/ui/Choices';
import { SelectField } from '../../components/ui/SelectField';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRowOptions } from '../../store/priceHooks';
import type { AlarmForm } from './useAlarmForm';

/** Which price the alarm watches: item, side and, for the ounce, currency. */
export function WatchedFields({ draft, change, watchInstead }: AlarmForm): ReactElement {
  const { t } = useWords();
  const currencies = currenciesOf(draft.itemId);
  const chooseItem = (itemId: ItemId): void => {
    if (itemId !== draft.itemId) watchInstead(itemId, currenciesOf(itemId)[0]);
  };

  return (
    <Column>
      <SelectField
        label={t('alarms.edit.item')}
        options={useRowOptions(draft.itemId)}
        value={draft.itemId}
        onChange={chooseItem}
      />
      <Column gap="md">
        {currencies.length > 1 && (
          <Segments
            label={t('alarms.edit.currency')}
            options={currencies.map((code) => ({ value: code, label: t(`alarms.edit.units.${code}`) }))}
            value={draft.currency}
            onChange={(currency) => watchInstead(draft.itemId, currency)}
          />
        )}
        <Row role="radiogroup" aria-label={t('alarms.edit.side')} align="stretch">
          {SIDES.map((side) => (
            <Tile
              key={side}
              selected={side === draft.side}
              onSelect={() => change({ side })}
              style={{ flex: 1 }}
            >
              <Txt variant="strong">{t(`common.sides.${side}`)}</Txt>
              <Txt variant="note" tone="secondary">
                {t(`common.sideMeanings.${side}`)}
              </Txt>
            </Tile>
          ))}
        </Row>
      </Column>
    </Column>
  );
}
