import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { GoldPartRow } from '../../components/product/GoldPartRow';
import { feeText, gramsText, mmText } from '../../components/product/productWords';
import { usePriceRow } from '../../components/product/usePriceRow';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { DraftPrices } from './draftPrices';
import { useDraftPrices } from './useDraftPrices';
import type { ProductForm } from './useProductForm';

function LossWarning({ mm, price, buyBack }: NonNullable<DraftPrices['loss']>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const note = t('productEdit.preview.lossNote', {
    price: format.lira(price),
    buyBack: format.lira(buyBack),
    gap: format.lira(buyBack - price),
  });
  const message = mm === undefined ? note : `${mmText(words, mm)}: ${note}`;
  return <Banner mood="caution" title={t('productEdit.preview.loss')} message={message} />;
}

function PriceLedger({ row, piece, offers }: DraftPrices): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const prices = offers.map(({ price }) => price);
  const varies = new Set(prices).size > 1;
  return (
    <Ledger>
      <GoldPartRow row={row} piece={piece} />
      <ValueRow label={t('productEdit.fields.laborFeeTry')} value={feeText(words, piece.laborFeeTry)} />
      <ValueRow
        total
        label={t('productEdit.preview.price')}
        note={varies ? t('catalogue.product.lightestSize') : undefined}
        value={format.lira(Math.min(...prices))}
      />
      {varies &&
        offers.map(({ mm = 0, grams, price }) => (
          <ValueRow
            key={mm}
            label={`${mmText(words, mm)} · ${gramsText(words, grams)}`}
            value={format.lira(price)}
          />
        ))}
    </Ledger>
  );
}

export function PricePreview({ form }: { form: ProductForm }): ReactElement {
  const { t } = useWords();
  const prices = useDraftPrices(form);
  const row = usePriceRow({ priceItemId: useWatch({ control: form.control, name: 'priceItemId' }) });
  return (
    <Section title={t('productEdit.preview.title')}>
      <FreshnessBanner />
      {(['oddPurity', 'oddRow'] as const).map(
        (odd) =>
          prices?.[odd] && (
            <Banner
              key={odd}
              mood="caution"
              title={t(`productEdit.preview.${odd}`)}
              message={t(`productEdit.preview.${odd}Note`)}
            />
          ),
      )}
      {prices?.loss && <LossWarning {...prices.loss} />}
      {prices ? (
        <PriceLedger {...prices} />
      ) : (
        <Txt tone="secondary">{t(`productEdit.preview.${row ? 'incomplete' : 'unpublished'}`)}</Txt>
      )}
      <PriceNotice />
    </Section>
  );
}
