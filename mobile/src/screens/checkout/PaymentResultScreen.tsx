import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PaymentResultScreen(): ReactElement {
  return <Screen title="PaymentResult" />;
}
