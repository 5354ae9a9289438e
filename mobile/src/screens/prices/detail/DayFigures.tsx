import type { PriceFigures } from '@gold-shop/core/api/prices';
import { difference } from '@gold-shop/core/decimal';
import { SIDES } from '@gold-shop/core/items';
import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { useWords } from '../../../i18n/useWords';
import type { Listing } from '../listing';
import { Move } from '../Move';

export function DayFigures({ quote, ...listing }: Listing & { quote: PriceFigures }): ReactElement {
  const { t, format } = useWords();
  const price = (value: number | null): string =>
    value === null ? t('prices.noneToday') : format.price(value, listing.itemId, listing.currency);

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
          <Move {...listing} change={difference(quote.sell, quote.prevClose)} changePct={quote.changePct} />
        }
      />
      <ValueRow label={t('prices.dayLow')} value={price(quote.dayLow)} />
      <ValueRow label={t('prices.dayHigh')} value={price(quote.dayHigh)} />
    </Ledger>
  );
}
