import type { ReactElement } from 'react';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { mmText } from '../../components/product/productWords';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useGramSell } from '../../store/priceHooks';
import type { DraftPrices } from './productDraft';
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

export function PricePreview({ form }: { form: ProductForm }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const prices = useDraftPrices(form);
  const missing = useGramSell() === undefined ? 'unpublished' : 'incomplete';
  return (
    <Section title={t('productEdit.preview.title')}>
      <FreshnessBanner />
      {prices?.oddPurity && (
        <Banner
          mood="caution"
          title={t('productEdit.preview.oddPurity')}
          message={t('productEdit.preview.oddPurityNote')}
        />
      )}
      {prices?.loss && <LossWarning {...prices.loss} />}
      {prices ? (
        <Ledger>
          <ValueRow label={t('productEdit.preview.gramSell')} value={format.money(prices.gramSell)} />
          <ValueRow label={t('productEdit.preview.gold')} value={format.money(prices.gold)} />
          <ValueRow label={t('productEdit.fields.laborFeeTry')} value={format.money(prices.labour)} />
          <ValueRow total label={t('productEdit.preview.price')} value={format.lira(prices.price)} />
          {prices.sizes.map(({ mm, price }) => (
            <ValueRow key={mm} label={mmText(words, mm)} value={format.lira(price)} />
          ))}
        </Ledger>
      ) : (
        <Txt tone="secondary">{t(`productEdit.preview.${missing}`)}</Txt>
      )}
      <PriceNotice />
    </Section>
  );
}
