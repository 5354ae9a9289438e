import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PaymentScreen(): ReactElement {
  return <Screen title="Payment" />;
}
