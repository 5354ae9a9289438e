import type { Address } from '@gold-shop/core/orders/addressSchemas';
import type { Order, Quote, QuoteRequest } from '@gold-shop/core/orders/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { checkoutApi } from '../../api/checkout';
import { toFailure, type Failure } from '../../api/failure';
import { serverNow } from '../../api/serverClock';
import { shopApi } from '../../api/shopApi';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useUser } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import { orderQuote } from './attempts';
import { hasExpired } from './Countdown';

interface Ordering {
  quote?: Quote;
  /** The total that `quote` replaced, while the customer has yet to confirm the new one. */
  oldTotal?: number;
  failure?: Failure;
  busy: boolean;
  lock(): void;
  pay(address: Address): void;
  closeRenewal(): void;
}

// A repeated request returns the order of the first one, with the address that was chosen then.
const isPayableTo = (order: Order, address: Address): boolean =>
  order.paymentUrl !== null && shallowEqual({ ...address, ...order.addressSnapshot }, address);

/** Locks a total for these lines and orders it. The total never changes without the customer being asked. */
export function useOrdering(lines: QuoteRequest['lines'], isBlocked: boolean): Ordering {
  const { t, language } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const [lockTotal, locking] = checkoutApi.useLockTotalMutation();
  const [{ quote, oldTotal }, setLocked] = useState<Pick<Ordering, 'quote' | 'oldTotal'>>({});
  const [{ busy, failure }, setProgress] = useState<Pick<Ordering, 'busy' | 'failure'>>({ busy: false });
  // State would let through a second tap that comes before the next render.
  const working = useRef(false);

  const moveOn = (screen: 'Payment' | 'PaymentResult', orderId: string): void => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace(screen, { orderId }));
  };

  const learnFrom = ({ code, line, existingId }: Failure): void => {
    if (line !== undefined) dispatch(shopApi.util.invalidateTags(['Products']));
    if (code === 'not_found') dispatch(shopApi.util.invalidateTags(['Addresses']));
    if (code === 'prices_delayed' || code === 'payments_off') void dispatch(refreshPrices());
    if (code === 'earlier_order_paid' && existingId) {
      toast(t('errors.earlier_order_paid'));
      moveOn('PaymentResult', existingId);
    }
  };

  const closeRenewal = (): void => setLocked((locked) => ({ quote: locked.quote }));

  const run = async (work: () => Promise<void>): Promise<void> => {
    if (working.current) return;
    working.current = true;
    setProgress({ busy: true });
    const refusal = await work().then(() => undefined, toFailure);
    working.current = false;
    setProgress({ busy: false, failure: refusal });
    if (!refusal) return;
    closeRenewal();
    learnFrom(refusal);
  };

  const renew = async (): Promise<void> =>
    setLocked({ quote: await lockTotal({ lines }).unwrap(), oldTotal: quote?.total });

  const order = async (address: Address): Promise<void> => {
    if (!quote || !user) return;
    if (hasExpired(quote, serverNow())) return renew();
    try {
      const placed = await dispatch(
        orderQuote(user.userId, { quoteId: quote.id, addressId: address.id, language }),
      );
      if (isPayableTo(placed, address)) {
        closeRenewal();
        return moveOn('Payment', placed.id);
      }
    } catch (error) {
      if (toFailure(error).code !== 'quote_expired') throw error;
    }
    return renew();
  };

  const lock = (): void =>
    void lockTotal({ lines })
      .unwrap()
      .then((first) => setLocked((locked) => (locked.quote ? locked : { quote: first })), learnFrom);
  const lockFirstTotal = useEffectEvent(() => quote ?? lock());
  useEffect(() => {
    if (!isBlocked) lockFirstTotal();
  }, [isBlocked]);

  return {
    quote,
    oldTotal,
    failure: quote ? failure : locking.error && toFailure(locking.error),
    busy,
    lock,
    pay: (address) => void run(() => order(address)),
    closeRenewal,
  };
}
