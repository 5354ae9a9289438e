import { listPrice, weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { GoldPartRow } from '../../../components/product/GoldPartRow';
import { feeText, gramsText, mmText, purityText, stockText } from '../../../components/product/productWords';
import { usePriceRow } from '../../../components/product/usePriceRow';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { Section } from '../../../components/ui/Section';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';

interface Choice {
  product: Product;
  size: ProductSize | undefined;
}

export function ProductFacts({ product, size }: Choice): ReactElement {
  const words = useWords();
  const { t } = words;
  const [lightest, heaviest] = weightRange(product, size);
  return (
    <Section eyebrow={t('catalogue.product.details')}>
      {product.description ? <Txt selectable>{product.description}</Txt> : null}
      <Ledger>
        <ValueRow
          label={t('catalogue.product.weight')}
          note={heaviest > lightest ? t('catalogue.product.weightBySize') : undefined}
          value={gramsText(words, lightest, heaviest)}
        />
        <ValueRow label={t('catalogue.product.carat')} value={purityText(words, product.purityMilli)} />
        <ValueRow
          label={t('catalogue.product.stock')}
          note={size && mmText(words, size.innerDiameterMm)}
          value={stockText(words, (size ?? product).stock)}
        />
        {product.code ? <ValueRow label={t('catalogue.product.code')} value={product.code} /> : null}
      </Ledger>
    </Section>
  );
}

/** How the unit price is made up: for the chosen size, or for the lightest until one is chosen. */
export function PriceBreakdown({ product, size }: Choice): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const row = usePriceRow(product);
  const offer = row && listPrice(row, product, size);
  const [grams] = weightRange(product, size);
  const lightestNote = offer?.varies ? t('catalogue.product.lightestSize') : undefined;

  return (
    <Section eyebrow={t('catalogue.product.breakdown')}>
      <Ledger>
        {row && <GoldPartRow row={row} piece={{ ...product, grams }} />}
        <ValueRow label={t('catalogue.product.labour')} value={feeText(words, product.laborFeeTry)} />
        <ValueRow
          total
          label={t('catalogue.product.unitPrice')}
          note={size ? mmText(words, size.innerDiameterMm) : lightestNote}
          value={offer ? format.lira(offer.price) : t('catalogue.noPrice')}
        />
      </Ledger>
    </Section>
  );
}
