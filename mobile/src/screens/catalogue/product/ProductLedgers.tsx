import { caratOf, goldPartOf, listPrice, weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { gramsText, mmText, stockText } from '../../../components/product/productWords';
import { usePriceRow } from '../../../components/product/usePriceRow';
import { ValueRow } from '../../../components/ui/LedgerRows';
import { Ledger } from '../../../components/ui/Panel';
import { Section } from '../../../components/ui/Section';
import { useWords } from '../../../i18n/useWords';

interface Choice {
  product: Product;
  size: ProductSize | undefined;
}

export function ProductFacts({ product, size }: Choice): ReactElement {
  const words = useWords();
  const { t } = words;
  const [lightest, heaviest] = weightRange(product, size);
  const carat = t('common.carat', { carat: caratOf(product.purityMilli) });
  return (
    <Section eyebrow={t('catalogue.product.details')}>
      <Ledger>
        <ValueRow
          label={t('catalogue.product.weight')}
          note={heaviest > lightest ? t('catalogue.product.weightBySize') : undefined}
          value={gramsText(words, lightest, heaviest)}
        />
        <ValueRow
          label={t('catalogue.product.carat')}
          value={`${carat} · ${t('catalogue.product.purity', { purity: product.purityMilli })}`}
        />
        <ValueRow
          label={t('catalogue.product.stock')}
          note={size && mmText(words, size.innerDiameterMm)}
          value={stockText(words, (size ?? product).stock)}
        />
      </Ledger>
    </Section>
  );
}

/** How the unit price is made up: for the chosen size, or for the lightest until one is chosen. */
export function PriceBreakdown({ product, size }: Choice): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const row = usePriceRow(product);
  const offer = row && { gramSell: row.sell, ...listPrice(row, product, size) };
  const [grams] = weightRange(product, size);
  const places = Number.isInteger(product.laborFeeTry) ? 0 : 2;
  const lightestNote = offer?.varies ? t('catalogue.product.lightestSize') : undefined;

  return (
    <Section eyebrow={t('catalogue.product.breakdown')}>
      <Ledger>
        {offer && (
          <ValueRow
            label={t('catalogue.product.gold', {
              grams: gramsText(words, grams),
              purity: format.number(product.purityMilli / 1000, 3),
            })}
            note={t('catalogue.product.gramSell', { price: format.price(offer.gramSell, 'gram') })}
            value={format.money(goldPartOf(offer.price, product), { places })}
          />
        )}
        <ValueRow
          label={t('catalogue.product.labour')}
          value={format.money(product.laborFeeTry, { places })}
        />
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
