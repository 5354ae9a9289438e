import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StaffProductsScreen(): ReactElement {
  return <Screen title="StaffProducts" />;
}
