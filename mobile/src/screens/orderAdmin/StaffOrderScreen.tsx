import type { ReactElement } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { OrderDesk } from './OrderDesk';

export function StaffOrderScreen({ route }: RouteProps<'StaffOrder'>): ReactElement {
  const { orderId } = route.params;
  return <OrderDesk key={orderId} orderId={orderId} />;
}
