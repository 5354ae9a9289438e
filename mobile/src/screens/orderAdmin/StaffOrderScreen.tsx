import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StaffOrderScreen(): ReactElement {
  return <Screen title="StaffOrder" />;
}
