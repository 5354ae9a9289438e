import { weekdayOf } from '@gold-shop/core/shop/openingHours';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { BuySellHeading, BuySellLine } from '../BuySellLine';
import type { PriceKey } from '../priceKey';
import type { DailyChange } from '../priceTrend';
import { useDayName } from '../useDayName';

type CloseRowProps = PriceKey & DailyChange & { first: boolean; last: boolean };

/** One day of a virtualised ledger, so it draws its own share of the panel. */
export const CloseRow = memo(function CloseRow({
  itemId,
  currency,
  first,
  last,
  ...day
}: CloseRowProps): ReactElement {
  const { t, format } = useWords();
  const { card, rule } = usePalette();
  const dayName = useDayName(day.date);
  return (
    <Column gap="sm">
      {first && <BuySellHeading title={t('prices.closes')} />}
      <View
        accessible
        style={[
          styles.row,
          { backgroundColor: card, borderColor: rule },
          first && styles.first,
          last && styles.last,
        ]}
      >
        <BuySellLine
          buy={format.price(day.buy, itemId, currency)}
          sell={format.price(day.sell, itemId, currency)}
          changePct={day.changePct}
          title={<Txt variant="value">{dayName}</Txt>}
          note={
            <Txt variant="note" tone="secondary">
              {t(`common.weekdays.${weekdayOf(day.date)}`)}
            </Txt>
          }
        />
      </View>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  last: {
    marginBottom: 1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
});
