import { gramsOf, piecePrice, weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProductImage } from '../../components/product/ProductImage';
import {
  caratText,
  factsText,
  gramsText,
  mmText,
  priceRangeText,
} from '../../components/product/productWords';
import { usePieceStop } from '../../components/product/usePieceStop';
import { usePriceRow } from '../../components/product/usePriceRow';
import { Button } from '../../components/ui/Button';
import { Tag } from '../../components/ui/Marks';
import { Panel, Rule } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { offeredSizes } from './productDraft';

function PriceRange({ product, weights }: { product: StaffProduct; weights: number[] }): ReactNode {
  const words = useWords();
  const row = usePriceRow(product);
  const prices = row && weights.map((grams) => piecePrice(row, product, { grams }));
  return prices && <Txt variant="value">{priceRangeText(words, prices)}</Txt>;
}

function StopTag({ product }: { product: StaffProduct }): ReactNode {
  const { t } = useWords();
  const sizes = offeredSizes(product).map((size) => ({ ...size, stock: size.stock - size.held }));
  const stop = usePieceStop(product, weightRange({ ...product, sizes }));
  const cause = stop === 'row_delayed' ? 'rowLate' : 'underBuyBack';
  return stop && <Tag mood="down" icon="pause-circle-outline" label={t(`productEdit.list.${cause}`)} />;
}

interface StaffProductCardProps {
  product: StaffProduct;
  onSell(product: StaffProduct): void;
}

export const StaffProductCard = memo(function StaffProductCard({
  product,
  onSell,
}: StaffProductCardProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const { id, name, stock, held, visible } = product;
  const sizes = offeredSizes(product);
  const diameters = sizes.map((size) => size.innerDiameterMm);
  const weights = sizes.length > 0 ? sizes.map((size) => gramsOf(product, size)) : [product.grams];
  const [lightest, heaviest] = [Math.min(...weights), Math.max(...weights)];
  const facts = [
    gramsText(words, lightest, heaviest),
    caratText(words, product.purityMilli),
    sizes.length > 0
      ? mmText(words, Math.min(...diameters), Math.max(...diameters))
      : t(`catalogue.categories.${product.category}`),
  ];

  return (
    <Panel flush style={styles.fill}>
      <Touch
        onPress={() => navigation.navigate('ProductEdit', { productId: id })}
        style={[styles.fill, styles.card]}
      >
        <ProductImage thumbnail path={product.images[0]} style={[styles.image, !visible && styles.faded]} />
        <Column grow gap="xs">
          <Txt variant="strong" numberOfLines={2}>
            {name}
          </Txt>
          <Txt variant="note" tone="secondary">
            {factsText(facts)}
          </Txt>
          <Row wrap justify="space-between" style={styles.tight}>
            <PriceRange product={product} weights={[lightest, heaviest]} />
            <Txt variant="note" tone="secondary" style={styles.shrink}>
              {product.code}
            </Txt>
          </Row>
          <Row wrap gap="xs">
            {!visible && <Tag icon="eye-off-outline" label={t('productEdit.hidden')} />}
            {stock > 0 ? (
              <Tag mood="up" label={t('productEdit.list.stock', { stock: format.number(stock) })} />
            ) : (
              <Tag mood="down" label={t('productEdit.list.soldOut')} />
            )}
            {held > 0 && <Tag mood="caution" label={t('productEdit.list.held', { held })} />}
            {visible && stock > 0 && <StopTag product={product} />}
          </Row>
        </Column>
      </Touch>
      <Rule />
      <Row wrap justify="space-between" style={styles.actions}>
        <Button
          kind="link"
          icon="storefront-outline"
          label={t('productEdit.counter.title')}
          spokenLabel={`${t('productEdit.counter.title')}: ${name}`}
          disabled={stock === 0}
          onPress={() => onSell(product)}
        />
        <Button
          kind="link"
          icon="copy-outline"
          label={t('productEdit.list.duplicate')}
          spokenLabel={`${t('productEdit.list.duplicate')}: ${name}`}
          onPress={() => navigation.navigate('ProductEdit', { copyOf: id })}
        />
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  image: { width: 72, height: 72, borderRadius: RADIUS.control },
  tight: { rowGap: 0 },
  shrink: { flexShrink: 1 },
  faded: { opacity: 0.5 },
  actions: { paddingHorizontal: SPACE.lg, rowGap: 0 },
});
