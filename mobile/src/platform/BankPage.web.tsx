import { FROM_WEB_APP } from '@gold-shop/core/orders/payment';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BankPageProps } from './BankPage';

// Back can bring this page out of memory with the cart as it was before the payment.
function startAfresh({ persisted }: PageTransitionEvent): void {
  if (persisted) window.location.reload();
}

/** Banks refuse to be framed, so the tab itself goes to the bank. The shop then sends it back to the result. */
export function BankPage({ paymentUrl, placeholder }: BankPageProps): ReactElement {
  useEffect(() => {
    window.addEventListener('pageshow', startAfresh);
    // The path alone, which tells the shop under which of its names the session is kept.
    window.location.assign(new URL(paymentUrl).pathname + FROM_WEB_APP);
    return () => window.removeEventListener('pageshow', startAfresh);
  }, [paymentUrl]);
  return <View style={{ flex: 1 }}>{placeholder}</View>;
}
