import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import type { PriceBoard, PriceFigures } from '@gold-shop/core/prices/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { Section } from '../../../components/ui/Section';
import { Txt } from '../../../components/ui/Txt';
import { useWords, type Words } from '../../../i18n/useWords';
import { useAppSelector } from '../../../store/hooks';
import { FigureWithChange } from '../Move';
import type { PriceKey } from '../priceKey';
import { euroDollarParity, goldSilverRatio, perKilo, perOunceInDollars } from './relatedFigures';

/** Undefined while a price it needs is not published. */
type Equivalent = ComponentProps<typeof ValueRow> | undefined;

function equivalentsOf(
  { t, format }: Words,
  board: PriceBoard,
  { itemId, currency }: PriceKey,
): Equivalent[] {
  const { has, ons, gumus, usd, eur } = Object.fromEntries(board.items.map((item) => [item.id, item]));
  const gramIn = (money: 'USD' | 'EUR'): Equivalent => {
    const price = money === 'USD' ? board.gramUsd : board.gramEur;
    if (price === null) return undefined;
    return { label: t(`prices.related.gramIn.${money}`), value: format.money(price, { currency: money }) };
  };

  switch (itemId) {
    case 'gram':
      return [gramIn('USD'), gramIn('EUR')];
    case 'usd':
    case 'eur':
      return [
        usd &&
          eur && {
            label: t('prices.related.parity'),
            value: format.number(euroDollarParity(eur.sell, usd.sell), 4),
          },
        gramIn(itemId === 'usd' ? 'USD' : 'EUR'),
      ];
    case 'ons': {
      const other = currency === 'USD' ? 'TRY' : 'USD';
      const figures = figuresIn<PriceFigures>(ons, other);
      return [
        figures && {
          label: t(`prices.quotedIn.${other}`),
          value: (
            <FigureWithChange
              figure={format.price(figures.sell, itemId, other)}
              changePct={figures.changePct}
            />
          ),
        },
      ];
    }
    case 'gumus':
      if (!gumus) return [];
      return [
        { label: t('prices.related.perKilo'), value: format.money(perKilo(gumus.sell)) },
        usd && {
          label: t('prices.related.perOunce'),
          value: format.money(perOunceInDollars(gumus.sell, usd.sell), { currency: 'USD' }),
        },
        has && {
          label: t('prices.related.ratio'),
          note: t('prices.related.ratioMeaning'),
          value: format.number(goldSilverRatio(has.sell, gumus.sell), 2),
        },
      ];
    default:
      return [];
  }
}

/** The same price in other units, for the items that people follow in more than one. */
export function Equivalents(priceKey: PriceKey): ReactNode {
  const words = useWords();
  const board = useAppSelector((state) => state.prices.board);
  const rows = board ? equivalentsOf(words, board, priceKey).filter((row) => row !== undefined) : [];
  if (rows.length === 0) return null;
  return (
    <Section
      eyebrow={words.t('prices.related.title')}
      aside={
        <Txt variant="note" tone="secondary">
          {words.t('prices.related.basis')}
        </Txt>
      }
    >
      <Ledger>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Ledger>
    </Section>
  );
}
