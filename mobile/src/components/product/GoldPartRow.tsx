import { goldPartOf, piecePrice, type Piece } from '@gold-shop/core/catalogue/productPrice';
import { rowName } from '@gold-shop/core/prices/items';
import type { PriceItem } from '@gold-shop/core/prices/schemas';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { ValueRow } from '../ui/LedgerRows';
import { feeText, gramsText } from './productWords';

/** A piece's price before labour, with how it follows from its board row. */
export function GoldPartRow({ row, piece }: { row: PriceItem; piece: Piece }): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const [name, grams] = [rowName(row, language), gramsText(words, piece.grams)];
  const price = format.price(row.sell, row.id);
  const amount = row.group === 'coin' ? format.number(piece.priceItemQty ?? 1) : grams;
  const texts = piece.priceItemId
    ? { label: `${name} × ${amount}`, note: t('catalogue.product.rowSell', { name, price }) }
    : {
        label: t('catalogue.product.gold', { grams, purity: format.number(piece.purityMilli / 1000, 3) }),
        note: t('catalogue.product.gramSell', { price }),
      };
  return <ValueRow {...texts} value={feeText(words, goldPartOf(piecePrice(row, piece), piece))} />;
}
