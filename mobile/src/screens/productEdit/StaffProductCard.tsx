import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { weightAndCarat } from '../../components/order/orderText';
import { ProductImage } from '../../components/product/ProductImage';
import { mmText } from '../../components/product/productWords';
import { Tag } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { draftOf } from './productDraft';

export function StaffProductCard({
  product,
  onPress,
}: {
  product: StaffProduct;
  onPress(): void;
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { stock, held } = product;
  const diameters = draftOf(product).sizes.map((size) => size.innerDiameterMm);
  return (
    <Touch onPress={onPress} style={styles.fill}>
      <Panel style={[styles.fill, styles.card]}>
        <ProductImage
          thumbnail
          path={product.images[0]}
          style={[styles.image, !product.visible && styles.faded]}
        />
        <Column grow gap="xs">
          <Txt variant="strong" numberOfLines={2}>
            {product.name}
          </Txt>
          <Txt variant="note" tone="secondary">
            {weightAndCarat(words, product)} ·{' '}
            {diameters.length > 0
              ? mmText(words, Math.min(...diameters), Math.max(...diameters))
              : t(`catalogue.categories.${product.category}`)}
          </Txt>
          <Row wrap gap="xs">
            {!product.visible && <Tag icon="eye-off-outline" label={t('productEdit.hidden')} />}
            {stock > 0 ? (
              <Tag mood="up" label={t('productEdit.list.stock', { stock: format.number(stock) })} />
            ) : (
              <Tag mood="down" label={t('productEdit.list.soldOut')} />
            )}
            {held > 0 && <Tag mood="caution" label={t('productEdit.list.held', { held })} />}
          </Row>
        </Column>
      </Panel>
    </Touch>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  image: { width: 72, height: 72, borderRadius: RADIUS.control },
  faded: { opacity: 0.5 },
});
