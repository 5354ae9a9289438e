import type { FailureCode } from '@gold-shop/core/api/errors';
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
import { useSalesStop, type WordedStop } from '../../components/shop/useSalesStop';
import { useStandingFailure } from '../../components/useStandingFailure';
import { useWords } from '../../i18n/useWords';
import { termsShown } from '../../store/checkout';
import { useAppDispatch, useAppSelector, useUser } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import { orderQuote } from './attempts';
import { hasExpired } from './Countdown';

interface Ordering {
  quote?: Quote;
  /** The total that `quote` replaced, while the customer has yet to confirm the new one. */
  oldTotal?: number;
  /** The quote's terms are not those that the customer was shown. */
  termsChanged: boolean;
  /** Why the shop does not sell now. */
  stop?: WordedStop;
  failure?: Failure;
  busy: boolean;
  lock(): void;
  pay(address: Address): void;
  closeRenewal(): void;
}

const NEW_TOTAL_NEEDED: readonly FailureCode[] = ['quote_expired', 'price_moved', 'terms_changed'];
// The board says when these end.
const SHOP_STOPPED: readonly FailureCode[] = [
  'prices_delayed',
  'payments_off',
  'sales_paused',
  'shop_closed',
  'daily_limit',
];

// A repeated request returns the order of the first one, with the address that was chosen then.
const isPayableTo = (order: Order, address: Address): boolean =>
  order.paymentUrl !== null && shallowEqual({ ...address, ...order.addressSnapshot }, address);

/** Locks a total for these lines and orders it. Neither total nor terms change without the customer being asked. */
export function useOrdering(lines: QuoteRequest['lines']): Ordering {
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

  const refused = quote ? failure : locking.error;
  const stop = useSalesStop(undefined, refused);
  const isBlocked = stop !== undefined;
  const standing = useStandingFailure(refused, isBlocked);
  const shownTermsId = useAppSelector((state) => state.checkout.shownTermsId);
  const termsChanged = quote !== undefined && shownTermsId !== undefined && quote.termsId !== shownTermsId;
  const noteTerms = useEffectEvent(() => {
    if (quote && shownTermsId === undefined) dispatch(termsShown(quote.termsId));
  });
  useEffect(() => noteTerms(), [quote]);

  const moveOn = (screen: 'Payment' | 'PaymentResult', orderId: string): void => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace(screen, { orderId }));
  };

  const learnFrom = ({ code, line, existingId }: Failure): void => {
    if (line !== undefined) dispatch(shopApi.util.invalidateTags(['Products']));
    if (code === 'not_found') dispatch(shopApi.util.invalidateTags(['Addresses']));
    if (SHOP_STOPPED.includes(code)) void dispatch(refreshPrices());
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
    if (termsChanged || hasExpired(quote, serverNow())) return renew();
    try {
      const placed = await dispatch(
        orderQuote(user.userId, { quoteId: quote.id, addressId: address.id, language }),
      );
      if (isPayableTo(placed, address)) {
        closeRenewal();
        return moveOn('Payment', placed.id);
      }
    } catch (error) {
      if (!NEW_TOTAL_NEEDED.includes(toFailure(error).code)) throw error;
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
    termsChanged,
    stop,
    failure: standing && !stop ? toFailure(standing) : undefined,
    busy,
    lock,
    pay: (address) => void run(() => order(address)),
    closeRenewal,
  };
}
