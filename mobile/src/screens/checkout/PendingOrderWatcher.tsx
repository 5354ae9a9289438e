import type { Order } from '@gold-shop/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';
import { useForeground } from '../../platform/useForeground';
import { attemptEnded, type Attempt } from '../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { followOrder, readAttempt, selectOwnAttempts, useCheckoutRestored } from './attempts';
import { outcomeOf } from './paymentOutcome';

const READ_EVERY_MS = 10_000;

/** Whether an open screen is already looking after the attempt. */
function useIsInHand({ orderId, bankOpened }: Attempt): 'shown' | 'beingPlaced' | null {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => navigation.addListener('state', notify),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const routes: { name: string; params?: { orderId?: string } }[] = navigation.getState()?.routes ?? [];
    const payments = routes.filter(({ name }) => name === 'Payment' || name === 'PaymentResult');
    if (payments.some(({ params }) => params?.orderId === orderId)) return 'shown';
    return !bankOpened && routes.some(({ name }) => name === 'Checkout') ? 'beingPlaced' : null;
  });
}

function AttemptWatch({ attempt }: { attempt: Attempt }): null {
  const { t } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const inFront = useForeground();
  const inHand = useIsInHand(attempt);
  const wasShown = useRef(false);

  const read = useEffectEvent(() => dispatch(readAttempt(attempt)));
  const actOn = useEffectEvent((order: Order | null) => {
    if (!order) return void dispatch(attemptEnded(attempt.quoteId));
    void dispatch(followOrder(order));
    const isPending = order.status === 'pending_payment';
    if (order.endReason === 'replaced' || (!isPending && !attempt.bankOpened)) return;

    const show = (): void => navigation.navigate('PaymentResult', { orderId: order.id });
    if (!wasShown.current) return show();
    if (isPending) return;
    const outcome = outcomeOf(order);
    toast(`${t('orders.numbered', { number: order.number })}: ${t(`checkout.result.titles.${outcome}`)}`, {
      failed: outcome !== 'paid',
      action: { label: t('checkout.result.view'), onPress: show },
    });
  });

  useEffect(() => {
    if (inHand === 'shown') wasShown.current = true;
    if (inHand || !inFront) return;
    let watching = true;
    const look = async (): Promise<void> => {
      // No answer leaves everything as it is until the next look.
      const order = await read().catch(() => undefined);
      if (watching && order !== undefined) actOn(order);
    };
    void look();
    const timer = setInterval(look, READ_EVERY_MS);
    return () => {
      watching = false;
      clearInterval(timer);
    };
  }, [inHand, inFront]);

  return null;
}

/** Picks up the signed-in user's unfinished payments: after a kill, a lost reply, or walking away from the result. */
export function PendingOrderWatcher(): ReactNode {
  const attempts = useAppSelector(selectOwnAttempts, shallowEqual);
  const expired = useAppSelector((state) => state.session.expired);
  if (!useCheckoutRestored() || expired) return null;
  return attempts.map((attempt) => <AttemptWatch key={attempt.quoteId} attempt={attempt} />);
}
