import { listPrice, weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { productsApi } from '../../api/products';
import { ProductImage } from '../../components/product/ProductImage';
import { caratText, factsText, gramsText, mmText } from '../../components/product/productWords';
import { usePieceStop } from '../../components/product/usePieceStop';
import { usePriceRow } from '../../components/product/usePriceRow';
import { Icon } from '../../components/ui/Icon';
import { Tag } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Heart } from './Heart';

/** Worked out here from the board, so a tick redraws this line and fetches no product. */
function LivePrice({ product, size }: { product: Product; size?: ProductSize }): ReactElement {
  const { t, format, language } = useWords();
  const row = usePriceRow(product);
  const [grams] = weightRange(product, size);
  const stop = usePieceStop(product, [grams]);
  if (!row) return <Txt tone="secondary">{t('catalogue.noPrice')}</Txt>;
  const { price, varies } = listPrice(row, product, size);
  // English puts "from" before the price. Turkish puts it after, on "TL", which replaces the sign.
  const figure = varies && language === 'tr' ? format.number(price, 0) : format.lira(price);
  const [before, after] = varies ? t('catalogue.from', { price: figure }).split(figure) : [];
  const small = (text?: string): ReactNode =>
    text ? (
      <Txt variant="note" tone="secondary">
        {text}
      </Txt>
    ) : null;
  return (
    <Column>
      {stop && product.stock > 0 && (
        <Txt variant="label" tone="caution">
          {t('catalogue.unorderable')}
        </Txt>
      )}
      <Txt variant="lead">
        {small(before)}
        {figure}
        {small(after)}
      </Txt>
    </Column>
  );
}

function SizeSpan({ sizes }: Pick<Product, 'sizes'>): ReactNode {
  const words = useWords();
  const [smallest, largest] = [sizes[0], sizes[sizes.length - 1]];
  if (!smallest || !largest) return null;
  return (
    <Row gap="xs">
      <Icon name="resize-outline" size={13} tone="link" />
      <Txt variant="label" tone="link" style={styles.shrink}>
        {mmText(words, smallest.innerDiameterMm, largest.innerDiameterMm)}
      </Txt>
    </Row>
  );
}

interface ProductCardProps {
  product: Product;
  /** The size being filtered by: weight and price are then that size's own. */
  size?: ProductSize;
}

export const ProductCard = memo(function ProductCard({ product, size }: ProductCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { card } = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const facts = [gramsText(words, ...weightRange(product, size)), caratText(words, product.purityMilli)];

  const open = (): void => {
    // The product's screen draws this copy at once, while it asks for a fresh one.
    dispatch(
      productsApi.util.upsertQueryEntries([{ endpointName: 'product', arg: product.id, value: product }]),
    );
    navigation.navigate('Product', { productId: product.id, ...(size && { sizeId: size.id }) });
  };

  return (
    <Panel flush style={styles.grow}>
      <Touch onPress={open} style={styles.grow}>
        <ProductImage
          thumbnail
          path={product.images[0]}
          style={[styles.image, product.stock <= 0 && styles.faded]}
        />
        <Column justify="space-between" gap="xs" style={[styles.grow, styles.facts]}>
          <Column>
            <Txt variant="strong" numberOfLines={3}>
              {product.name}
            </Txt>
            <Txt variant="note" tone="secondary">
              {factsText(facts)}
            </Txt>
            <SizeSpan sizes={product.sizes} />
          </Column>
          <LivePrice product={product} size={size} />
        </Column>
        {product.stock <= 0 && (
          <View style={styles.soldOut}>
            <Tag mood="down" label={t('catalogue.stockLevels.sold_out')} />
          </View>
        )}
      </Touch>
      <View style={styles.heart}>
        <View style={[styles.heartDisc, { backgroundColor: card }]} />
        <Heart onCard product={product} />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  image: { width: '100%', aspectRatio: 1 },
  faded: { opacity: 0.5 },
  facts: { padding: SPACE.md },
  soldOut: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  heart: { position: 'absolute', top: 2, right: 2 },
  heartDisc: { position: 'absolute', top: 5, right: 5, bottom: 5, left: 5, borderRadius: RADIUS.pill },
});
