import { useState, type ReactElement } from 'react';
import { addressesApi } from '../../api/addresses';
import { useServerClock } from '../../api/serverClock';
import { shopInfoApi } from '../../api/shopInfo';
import { failureText } from '../../components/failureText';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { SaleCopySheet } from '../../components/order/SaleCopySheet';
import { SoldLines } from '../../components/order/SoldLines';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { ChangedGoods, useGoodsChanged } from '../../components/product/ChangedGoods';
import { Screen } from '../../components/Screen';
import { LegalLinks } from '../../components/shop/LegalLinks';
import { SalesStopBanner } from '../../components/shop/SalesStopBanner';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Bone, LedgerBones } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { CartLine } from '../../store/cart';
import { useAppSelector, useUser } from '../../store/hooks';
import { AddressChoice } from './AddressChoice';
import { useCheckoutRestored } from './attempts';
import { Countdown, hasExpired } from './Countdown';
import { RefusalBanner } from './RefusalBanner';
import { RenewalSheet } from './RenewalSheet';
import { TermsChangeSheet } from './TermsChangeSheet';
import { UnfinishedPayment } from './UnfinishedPayment';
import { useOrdering } from './useOrdering';
import { useTerms } from './useTerms';

function Review({ lines }: { lines: CartLine[] }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const wanted = lines.map(({ productId, sizeId, qty }) => ({ productId, sizeId, qty }));
  const { quote, oldTotal, termsChanged, stop, failure, busy, lock, pay, closeRenewal } = useOrdering(wanted);
  const terms = useTerms(quote?.termsId);
  const goodsChanged = useGoodsChanged(quote?.lines);
  const [reading, setReading] = useState(false);
  const customerEmail = useUser()?.email ?? null;
  const expired = useServerClock((now) => quote !== undefined && hasExpired(quote, now));
  const shopInfo = shopInfoApi.useShopInfoQuery();
  const addresses = addressesApi.useAddressesQuery();
  const chosenId = useAppSelector((state) => state.checkout.addressId);
  const address = addresses.currentData?.find(({ id }) => id === chosenId) ?? addresses.currentData?.[0];

  // A list that is being read again may not hold the address that was just saved.
  const upToDate = !addresses.isFetching && !addresses.error && terms.currentData !== undefined;
  const payButton = {
    busy,
    disabled: !quote || !address || !upToDate || stop !== undefined || goodsChanged,
    onPress: () => address && pay(address),
  };
  const unread = addresses.error ?? (terms.currentData ? undefined : terms.error);
  const noAddress = addresses.currentData && !address ? t('checkout.addressNeeded') : undefined;
  const whyOff = [
    stop && t('checkout.stopped'),
    goodsChanged && t('catalogue.changed.acceptFirst'),
    Boolean(unread) && failureText(words, unread),
    noAddress,
  ].find(Boolean);
  const accepts = terms.currentData?.saleTerms ? ` ${t('checkout.acceptsTerms')}` : '';
  const note = (
    <Txt variant="note" tone={whyOff ? 'caution' : 'secondary'}>
      {whyOff || t('checkout.obliges') + accepts}
    </Txt>
  );
  const refusal = failure && (
    <RefusalBanner failure={failure} lines={lines} onRetry={quote ? undefined : lock} />
  );
  const isLocking = !quote && !failure && !stop;

  return (
    <Screen
      title={t('checkout.title')}
      band={
        (quote || isLocking) && (
          <Column gap="sm">
            {quote ? (
              <Txt variant="figure">{format.lira(quote.total)}</Txt>
            ) : (
              <Bone width={180} height={50} />
            )}
            {quote ? <Countdown quote={quote} /> : <Bone height={33} />}
          </Column>
        )
      }
      footer={
        <PinnedBar
          label={t(expired ? 'checkout.lock.lastTotal' : 'checkout.lock.fixedTotal')}
          figure={quote && format.lira(quote.total)}
          note={
            <>
              {quote && refusal}
              {note}
              {quote && (
                <Button
                  kind="link"
                  icon="document-text-outline"
                  label={t('checkout.legal.readCopy')}
                  onPress={() => setReading(true)}
                  style={{ alignSelf: 'flex-start' }}
                />
              )}
            </>
          }
        >
          <Button kind="foil" icon="lock-closed" label={t('checkout.pay')} {...payButton} />
        </PinnedBar>
      }
    >
      <FreshnessBanner />
      <SalesStopBanner stop={stop} />
      <ChangedGoods lines={quote?.lines} />
      <UnfinishedPayment />
      {!quote && refusal}
      <Section eyebrow={t('checkout.delivery')}>
        <Loaded query={addresses} skeleton={<LedgerBones rows={1} />}>
          {(all) => <AddressChoice addresses={all} chosen={address} locked={busy} />}
        </Loaded>
      </Section>
      {(quote || isLocking) && (
        <Section eyebrow={t('checkout.summary')}>
          {quote ? <SoldLines lines={quote.lines} total={quote.total} /> : <LedgerBones rows={2} />}
          <Txt variant="note" tone="secondary">
            {t('checkout.allIncluded')} {t('checkout.cardAtBank')}
          </Txt>
        </Section>
      )}
      <Loaded query={shopInfo} skeleton={null}>
        {(texts) => <LegalLinks heading={t('checkout.legal.heading')} texts={texts} />}
      </Loaded>
      {!stop && <FailureBanner error={terms.error} onRetry={terms.refetch} />}
      {quote && reading && (
        <SaleCopySheet
          sale={{ ...quote, addressSnapshot: address ?? null, customerEmail }}
          terms={terms}
          onClose={() => setReading(false)}
        />
      )}
      {quote && oldTotal !== undefined && termsChanged && (
        <TermsChangeSheet termsId={quote.termsId} onClose={closeRenewal} />
      )}
      {quote && oldTotal !== undefined && !termsChanged && !goodsChanged && (
        <RenewalSheet quote={quote} oldTotal={oldTotal} onClose={closeRenewal}>
          {note}
          <Button kind="foil" icon="lock-closed" label={t('checkout.renewal.confirm')} {...payButton} />
        </RenewalSheet>
      )}
    </Screen>
  );
}

export function CheckoutScreen(): ReactElement {
  const { t } = useWords();
  const restored = useCheckoutRestored();
  const lines = useAppSelector((state) => state.cart.lines);
  // A total belongs to the lines it was locked for, so other lines start afresh.
  if (restored && lines.length > 0) return <Review key={JSON.stringify(lines)} lines={lines} />;

  return (
    <Screen title={t('checkout.title')}>
      {restored ? <BrowsePrompt icon="bag-outline" message={t('catalogue.cart.empty')} /> : <LedgerBones />}
    </Screen>
  );
}
