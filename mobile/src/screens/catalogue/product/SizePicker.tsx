import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import { adviseSize, fitsHand, orderableMatch, wantedSize } from '@gold-shop/core/catalogue/sizes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { mmText } from '../../../components/product/productWords';
import { SizeTiles } from '../../../components/product/SizeTiles';
import { useLeastSize } from '../../../components/product/useMySize';
import { Button } from '../../../components/ui/Button';
import { Banner } from '../../../components/ui/Marks';
import { Section } from '../../../components/ui/Section';
import { useWords } from '../../../i18n/useWords';
import { SPACE } from '../../../theme/metrics';
import { AskForSoldOut } from '../AskTheShop';
import { MySize } from '../MySize';

/** Says so when the customer's own size cannot be had in this bracelet, and which one would go on. */
function OwnSizeMissing({ sizes, leastMm }: Pick<Product, 'sizes'> & { leastMm: number }): ReactNode {
  const words = useWords();
  const { t } = words;
  if (wantedSize(sizes, { fits: leastMm })) return null;
  const own = sizes.some((size) => fitsHand(size.innerDiameterMm, leastMm));
  const nextUp = orderableMatch(adviseSize({ method: 'bangle', value: leastMm, unit: 'mm' }, sizes));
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
  const leastMm = useLeastSize();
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
      {leastMm !== null && !chosen && <OwnSizeMissing sizes={product.sizes} leastMm={leastMm} />}
      <AskForSoldOut product={product} />
      {/* Another size is most often a gift, so a saved one is replaced only from the guide. */}
      <MySize candidateMm={leastMm === null ? chosen?.innerDiameterMm : undefined} />
    </Section>
  );
}
