import { pricePlaces } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { Change } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { PriceKey } from './priceKey';

export function FigureWithChange({ figure, changePct }: { figure: string; changePct: number }): ReactElement {
  return (
    <Column accessible align="flex-end">
      <Txt variant="value">{figure}</Txt>
      <Change percent={changePct} />
    </Column>
  );
}

/** A change in money, over the same in per cent. */
export function Move({
  itemId,
  currency,
  change,
  changePct,
}: PriceKey & { change: number; changePct: number }): ReactElement {
  const figure = useWords().format.money(change, { currency, places: pricePlaces(itemId), signed: true });
  return <FigureWithChange figure={figure} changePct={changePct} />;
}
