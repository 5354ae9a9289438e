import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StaffOrdersScreen(): ReactElement {
  return <Screen title="StaffOrders" />;
}
