import type { ReactElement } from 'react';
import { addressesApi } from '../../api/addresses';
import { useServerClock } from '../../api/serverClock';
import { shopInfoApi } from '../../api/shopInfo';
import { failureText } from '../../components/failureText';
import { Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { useCheckoutBlock } from '../../components/notice/useCheckoutBlock';
import { SoldLines } from '../../components/order/SoldLines';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { Screen } from '../../components/Screen';
import { LegalLinks } from '../../components/shop/LegalLinks';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Bone, LedgerBones } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { CartLine } from '../../store/cart';
import { useAppSelector } from '../../store/hooks';
import { AddressChoice } from './AddressChoice';
import { useCheckoutRestored } from './attempts';
import { Countdown, hasExpired } from './Countdown';
import { RefusalBanner } from './RefusalBanner';
import { RenewalSheet } from './RenewalSheet';
import { UnfinishedPayment } from './UnfinishedPayment';
import { useOrdering } from './useOrdering';

function Review({ lines }: { lines: CartLine[] }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const block = useCheckoutBlock();
  const wanted = lines.map(({ productId, sizeId, qty }) => ({ productId, sizeId, qty }));
  const { quote, oldTotal, failure, busy, lock, pay, closeRenewal } = useOrdering(
    wanted,
    block !== undefined,
  );
  const expired = useServerClock((now) => quote !== undefined && hasExpired(quote, now));
  const shopInfo = shopInfoApi.useShopInfoQuery();
  const addresses = addressesApi.useAddressesQuery();
  const chosenId = useAppSelector((state) => state.checkout.addressId);
  const address = addresses.currentData?.find(({ id }) => id === chosenId) ?? addresses.currentData?.[0];

  // A list that is being read again may not hold the address that was just saved.
  const upToDate = !addresses.isFetching && !addresses.error && shopInfo.currentData !== undefined;
  const payButton = {
    busy,
    disabled: !quote || !address || !upToDate || block !== undefined,
    onPress: () => address && pay(address),
  };
  const unread = addresses.error ?? (shopInfo.currentData ? undefined : shopInfo.error);
  const noAddress = addresses.currentData && !address ? t('checkout.addressNeeded') : undefined;
  const whyOff = block ?? (unread ? failureText(words, unread) : noAddress);
  const terms = shopInfo.currentData?.saleTerms ? ` ${t('checkout.acceptsTerms')}` : '';
  const note = (
    <Txt variant="note" tone={whyOff ? 'caution' : 'secondary'}>
      {whyOff ?? t('checkout.obliges') + terms}
    </Txt>
  );
  const refusal = failure && (
    <RefusalBanner failure={failure} lines={lines} onRetry={quote ? undefined : lock} />
  );
  const isLocking = !quote && !failure && !block;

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
            </>
          }
        >
          <Button kind="foil" icon="lock-closed" label={t('checkout.pay')} {...payButton} />
        </PinnedBar>
      }
    >
      <FreshnessBanner />
      <UnfinishedPayment />
      {!quote && !block && refusal}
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
      {quote && oldTotal !== undefined && (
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
