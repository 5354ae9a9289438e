import { difference } from '@gold-shop/core/common/decimal';
import { SIDES } from '@gold-shop/core/prices/items';
import type { PriceFigures } from '@gold-shop/core/prices/schemas';
import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { useWords } from '../../../i18n/useWords';
import { Move } from '../Move';
import type { PriceKey } from '../priceKey';

export function DayFigures({ figures, ...priceKey }: PriceKey & { figures: PriceFigures }): ReactElement {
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
          value={price(figures[side])}
        />
      ))}
      <ValueRow label={t('prices.spread')} value={price(difference(figures.sell, figures.buy))} />
      <ValueRow label={t('prices.prevClose')} value={price(figures.prevClose)} />
      <ValueRow
        label={t('prices.dayChange')}
        value={
          <Move
            {...priceKey}
            change={difference(figures.sell, figures.prevClose)}
            changePct={figures.changePct}
          />
        }
      />
      <ValueRow label={t('prices.dayLow')} value={price(figures.dayLow)} />
      <ValueRow label={t('prices.dayHigh')} value={price(figures.dayHigh)} />
    </Ledger>
  );
}
