import { alternativeSizes } from '@gold-shop/core/orders/cartRules';
import type { ReactNode } from 'react';
import { mmText } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import type { CheckedLine } from './useCheckedCart';

interface FlagBannerProps {
  entry: CheckedLine;
  onQuantity(qty: number): void;
  onAlternative(sizeId: string): void;
}

/** Why a line cannot be ordered, and the ways out. The line itself stays until the customer takes one. */
export function FlagBanner({
  entry: { line, product, check },
  onQuantity,
  onAlternative,
}: FlagBannerProps): ReactNode {
  const words = useWords();
  const { t } = words;
  if (!check?.flag) return null;
  const { flag, stock } = check;
  const wantedMm = line.innerDiameterMm ?? 0;
  const title = t(`catalogue.cart.flags.${flag}`, { stock, size: mmText(words, wantedMm) });

  if (flag === 'too_many') {
    return (
      <Banner mood="down" title={title}>
        <Button
          kind="link"
          label={t('catalogue.cart.reduceTo', { stock })}
          onPress={() => onQuantity(stock)}
        />
      </Banner>
    );
  }
  if (flag !== 'size_sold_out' && flag !== 'size_withdrawn') return <Banner mood="down" title={title} />;

  const alternatives = alternativeSizes(product?.sizes ?? [], wantedMm);
  if (alternatives.length === 0)
    return <Banner mood="down" title={title} message={t('catalogue.cart.noAlternatives')} />;
  return (
    <Banner mood="down" title={title} message={t('catalogue.cart.alternatives')}>
      <Row wrap gap="xs" style={{ alignSelf: 'stretch', marginTop: SPACE.sm }}>
        {alternatives.map(({ id, innerDiameterMm }) => (
          <Button
            key={id}
            small
            kind="outline"
            label={mmText(words, innerDiameterMm)}
            onPress={() => onAlternative(id)}
            style={{ flexGrow: 1, paddingHorizontal: SPACE.xs }}
          />
        ))}
      </Row>
    </Banner>
  );
}
