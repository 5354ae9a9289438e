import type { ReactElement } from 'react';
import type { RouteProps } from '../../routes';
import { OrderDetail } from './OrderDetail';

export function OrderScreen({ route }: RouteProps<'Order'>): ReactElement {
  return <OrderDetail orderId={route.params.orderId} />;
}
