import { difference } from '@gold-shop/core/common/decimal';
import { SIDES } from '@gold-shop/core/prices/items';
import type { PriceFigures } from '@gold-shop/core/prices/schemas';
import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { useWords } from '../../../i18n/useWords';
import { Move } from '../Move';
import type { PriceKey } from '../priceKey';

export function DayFigures({ quote, ...priceKey }: PriceKey & { quote: PriceFigures }): ReactElement {
  const { t, format } = useWords();
  const price = (value: number | null): string =>
    value === null ? t('prices.noneToday') : format.price(value, priceKey.itemId, priceKey.currency);

  return (
    <Ledger>
      {SIDES.map((side) => (
        <ValueRow
          key={side}
          label={t(`common.sides.${side}`)}
          note={t(`common.sideMeanings.${side}`)}
          value={price(quote[side])}
        />
      ))}
      <ValueRow label={t('prices.spread')} value={price(difference(quote.sell, quote.buy))} />
      <ValueRow label={t('prices.prevClose')} value={price(quote.prevClose)} />
      <ValueRow
        label={t('prices.dayChange')}
        value={
          <Move {...priceKey} change={difference(quote.sell, quote.prevClose)} changePct={quote.changePct} />
        }
      />
      <ValueRow label={t('prices.dayLow')} value={price(quote.dayLow)} />
      <ValueRow label={t('prices.dayHigh')} value={price(quote.dayHigh)} />
    </Ledger>
  );
}
