import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function OrderScreen(): ReactElement {
  return <Screen title="Order" />;
}
