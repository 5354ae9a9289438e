import type { Order } from '@gold-shop/core/orders/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { checkoutApi } from '../../api/checkout';
import { toFailure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { AddressText } from '../../components/order/AddressText';
import { SoldLines } from '../../components/order/SoldLines';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { announce } from '../../platform/feedback';
import type { RouteProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { followOrder, selectAttemptFor, useCheckoutRestored } from './attempts';
import { CancelSheet } from './CancelSheet';
import { outcomeOf } from './paymentOutcome';
import { Verdict } from './Verdict';

const CHECK_EVERY_MS = 4000;

const isFinal = (order?: Order): boolean =>
  order !== undefined && order.status !== 'pending_payment' && order.refund !== 'due';

/** Shows what the server says of a payment. The app never decides that itself. */
export function PaymentResultScreen({ route, navigation }: RouteProps<'PaymentResult'>): ReactElement {
  const { orderId } = route.params;
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const restored = useCheckoutRestored();
  const attempt = useAppSelector((state) => selectAttemptFor(state, orderId));
  const [asking, setAsking] = useState(false);
  const [retrying, setRetrying] = useState(false);
  const { checkedOrder } = checkoutApi.endpoints;
  const { currentData: order, error } = checkedOrder.useQueryState(orderId);
  const isMissing = toFailure(error).code === 'not_found';
  const { refetch } = checkedOrder.useQuerySubscription(orderId, {
    pollingInterval: isFinal(order) || isMissing ? 0 : CHECK_EVERY_MS,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (order && restored) void dispatch(followOrder(order));
  }, [dispatch, order, restored]);

  const outcome = order ? outcomeOf(order, attempt) : 'checking';
  const title = t(isMissing ? 'checkout.result.missing' : `checkout.result.titles.${outcome}`);
  useEffect(() => announce(title), [title]);

  if (!order) {
    return (
      <Screen title={title}>
        <FailureBanner error={error} onRetry={isMissing ? undefined : refetch} />
        {error ? !isMissing && <Banner message={t('checkout.result.unknown')} /> : <LedgerBones />}
      </Screen>
    );
  }

  // The order keeps its pieces until a new one replaces it, and the server asks the bank once more then.
  const tryAgain = async (): Promise<void> => {
    setRetrying(true);
    const { data, isError } = await refetch();
    setRetrying(false);
    if (!isError && data?.status === 'pending_payment' && !data.awaitingBank) navigation.popTo('Checkout');
  };

  const canOpenBank = outcome === 'unopened' && order.paymentUrl !== null;
  const isPending = order.status === 'pending_payment';
  return (
    <Screen
      eyebrow={t('orders.numbered', { number: order.number })}
      title={title}
      band={outcome === 'paid' && <Txt variant="figure">{format.lira(order.total)}</Txt>}
      footer={
        <PinnedBar>
          {canOpenBank && (
            <Button
              kind="foil"
              label={t('checkout.result.toBank')}
              onPress={() => navigation.replace('Payment', { orderId })}
            />
          )}
          {isPending && !canOpenBank && !order.awaitingBank && (
            <Button label={t('checkout.result.payAgain')} busy={retrying} onPress={() => void tryAgain()} />
          )}
          {order.awaitingBank && (
            <Button
              label={t('checkout.toShop')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Store' })}
            />
          )}
          {isPending && !order.awaitingBank && (
            <Button kind="outline" label={t('checkout.cancel.open')} onPress={() => setAsking(true)} />
          )}
          {outcome === 'paid' && (
            <Button
              label={t('checkout.result.viewOrder')}
              onPress={() => navigation.popTo('Order', { orderId })}
            />
          )}
          {outcome === 'failed' && (
            <Button label={t('common.retry')} onPress={() => navigation.popTo('Checkout')} />
          )}
          {outcome === 'cancelled' && (
            <Button label={t('checkout.toCart')} onPress={() => navigation.popTo('Cart')} />
          )}
        </PinnedBar>
      }
    >
      {!isFinal(order) && <FailureBanner error={error} onRetry={refetch} />}
      <Verdict order={order} outcome={outcome} />
      <Section eyebrow={t('checkout.summary')}>
        <SoldLines
          lines={order.lines}
          total={order.total}
          totalLabel={outcome === 'paid' ? t('orders.paidTotal') : undefined}
        />
      </Section>
      {(isPending || outcome === 'paid') && order.addressSnapshot && (
        <Section eyebrow={t('checkout.delivery')}>
          <Panel accessible>
            <AddressText address={order.addressSnapshot} />
          </Panel>
        </Section>
      )}
      {outcome === 'failed' && (
        <Button kind="outline" small label={t('checkout.toCart')} onPress={() => navigation.popTo('Cart')} />
      )}
      {outcome === 'paid' && (
        <Button
          kind="outline"
          small
          label={t('checkout.toCatalogue')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Catalogue' })}
        />
      )}
      {asking && isPending && (
        <CancelSheet orderId={orderId} onStay={() => setAsking(false)} onAsked={() => setAsking(false)} />
      )}
    </Screen>
  );
}
