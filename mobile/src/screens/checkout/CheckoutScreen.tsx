import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CheckoutScreen(): ReactElement {
  return <Screen title="Checkout" />;
}
