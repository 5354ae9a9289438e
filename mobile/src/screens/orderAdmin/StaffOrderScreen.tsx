import type { ReactElement } from 'react';
import type { RouteProps } from '../../routes';
import { StaffOrderDetail } from './StaffOrderDetail';

export function StaffOrderScreen({ route }: RouteProps<'StaffOrder'>): ReactElement {
  const { orderId } = route.params;
  return <StaffOrderDetail key={orderId} orderId={orderId} />;
}
