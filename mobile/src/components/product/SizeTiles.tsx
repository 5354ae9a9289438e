import { gramsOf, piecePrice, weightsDiffer } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import { fitsHand, shopSize, stockLevel } from '@gold-shop/core/catalogue/sizes';
import { difference } from '@gold-shop/core/common/decimal';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Tile } from '../ui/Choices';
import { SpokenBanner } from '../ui/SpokenBanner';
import { Txt } from '../ui/Txt';
import { gramsText, mmText, stockText } from './productWords';
import { useLeastSize, useMySize } from './useMySize';
import { usePriceRow } from './usePriceRow';

const STOCK_TONES = { in_stock: 'up', last_few: 'link', sold_out: 'secondary' } as const;

interface SizeTileProps {
  size: ProductSize;
  /** These two are given only where the sizes differ in weight. */
  grams?: number;
  price?: number;
  isMine: boolean;
  selected: boolean;
  onSelect(): void;
}

function SizeTile({ size, grams, price, isMine, ...choice }: SizeTileProps): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const { fill } = usePalette();
  const level = stockLevel(size.stock);
  const soldOut = level === 'sold_out';
  const diameter = mmText(words, size.innerDiameterMm);
  const asShopsSay = t('catalogue.sizes.centimetres', { cm: shopSize(size.innerDiameterMm, language) });
  const weight = grams === undefined ? undefined : gramsText(words, grams);
  const cost = price === undefined ? undefined : format.lira(price);
  const stock = stockText(words, size.stock);
  const spoken = [diameter, asShopsSay, weight, cost, stock, isMine && t('catalogue.sizes.mine')];

  return (
    <>
      <Tile
        {...choice}
        disabled={soldOut}
        spokenLabel={spoken.filter(Boolean).join(', ')}
        style={styles.tile}
      >
        <Txt variant="lead" tone={soldOut ? 'secondary' : 'text'} style={soldOut && styles.struck}>
          {diameter}
        </Txt>
        <Txt variant="note" tone="secondary">
          {asShopsSay}
        </Txt>
        {weight !== undefined && (
          <Txt variant="note" tone="secondary">
            {weight}
          </Txt>
        )}
        {cost !== undefined && <Txt variant="label">{cost}</Txt>}
        <Txt variant={level === 'last_few' ? 'label' : 'note'} tone={STOCK_TONES[level]}>
          {stock}
        </Txt>
      </Tile>
      {isMine && (
        <View aria-hidden style={[styles.mine, { backgroundColor: fill }]}>
          <Txt variant="label" tone="onFill" maxFontSizeMultiplier={1.2}>
            {t('catalogue.sizes.mine')}
          </Txt>
        </View>
      )}
    </>
  );
}

interface SizeTilesProps {
  product: Product;
  chosen: ProductSize | undefined;
  onChoose(size: ProductSize): void;
}

/** Every size of a bracelet with its stock, and a warning when the chosen one is below the customer's own. */
export function SizeTiles({ product, chosen, onChoose }: SizeTilesProps): ReactElement {
  const words = useWords();
  const mySizeMm = useMySize();
  const columns = useWindowDimensions().fontScale > 1.2 ? 2 : 3;
  const leastMm = useLeastSize();
  const row = usePriceRow(product);
  const differ = weightsDiffer(product);
  const mine = leastMm && product.sizes.find((size) => fitsHand(size.innerDiameterMm, leastMm));
  const chosenMm = chosen?.innerDiameterMm ?? Infinity;
  const shortByMm = mySizeMm && leastMm && chosenMm < leastMm ? difference(mySizeMm, chosenMm) : 0;

  return (
    <>
      <View role="radiogroup" aria-label={words.t('catalogue.sizes.eyebrow')} style={styles.grid}>
        {product.sizes.map((size) => (
          <View key={size.id} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
            <SizeTile
              size={size}
              grams={differ ? gramsOf(product, size) : undefined}
              price={differ && row ? piecePrice(row, product, size) : undefined}
              isMine={size === mine}
              selected={size.id === chosen?.id}
              onSelect={() => onChoose(size)}
            />
          </View>
        ))}
      </View>
      {shortByMm > 0 && (
        <SpokenBanner
          mood="caution"
          message={words.t('catalogue.sizes.smallerThanMine', { gap: mmText(words, shortByMm) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  cell: { paddingHorizontal: SPACE.xs, paddingVertical: 5 },
  tile: { flexGrow: 1, paddingLeft: 14, paddingRight: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
  mine: {
    position: 'absolute',
    top: -3,
    right: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
