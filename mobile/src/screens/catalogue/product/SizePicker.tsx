import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import { adviseSize, orderableMatch } from '@gold-shop/core/catalogue/sizes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { mmText } from '../../../components/product/productWords';
import { SizeTiles } from '../../../components/product/SizeTiles';
import { useMySize } from '../../../components/product/useMySize';
import { Button } from '../../../components/ui/Button';
import { Banner } from '../../../components/ui/Marks';
import { Section } from '../../../components/ui/Section';
import { useWords } from '../../../i18n/useWords';
import { SPACE } from '../../../theme/metrics';
import { MySize } from '../MySize';

/** Says so when the customer's own size cannot be had in this bracelet, and which one would go on. */
function OwnSizeMissing({ sizes, mySizeMm }: Pick<Product, 'sizes'> & { mySizeMm: number }): ReactNode {
  const words = useWords();
  const { t } = words;
  const own = sizes.find((size) => size.innerDiameterMm === mySizeMm);
  if (own && own.stock > 0) return null;
  const nextUp = orderableMatch(adviseSize({ method: 'bangle', value: mySizeMm, unit: 'mm' }, sizes));
  const lack = t(own ? 'catalogue.sizes.mineSoldOut' : 'catalogue.sizes.mineNotOffered');
  const offer = nextUp && t('catalogue.sizes.nextUp', { size: mmText(words, nextUp.size.innerDiameterMm) });
  return <Banner title={lack} message={offer} />;
}

interface SizePickerProps {
  product: Product;
  chosen: ProductSize | undefined;
  onChoose(size: ProductSize): void;
  /** Between the heading and the tiles. */
  problem: ReactNode;
}

export function SizePicker({ problem, ...tiles }: SizePickerProps): ReactElement {
  const { product, chosen } = tiles;
  const { t } = useWords();
  const navigation = useNavigation();
  const mySizeMm = useMySize();
  return (
    <Section
      eyebrow={t('catalogue.sizes.eyebrow')}
      title={t('catalogue.sizes.title')}
      aside={
        <Button
          kind="link"
          icon="resize-outline"
          label={t('catalogue.sizes.find')}
          onPress={() => navigation.navigate('SizeGuide', { productId: product.id })}
          style={{ marginBottom: -SPACE.sm }}
        />
      }
    >
      {problem}
      <SizeTiles {...tiles} />
      {mySizeMm !== null && !chosen && <OwnSizeMissing sizes={product.sizes} mySizeMm={mySizeMm} />}
      {/* Another size is most often a gift, so a saved one is replaced only from the guide. */}
      <MySize candidateMm={mySizeMm === null ? chosen?.innerDiameterMm : undefined} />
    </Section>
  );
}
