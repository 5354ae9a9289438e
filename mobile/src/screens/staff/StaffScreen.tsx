import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StaffScreen(): ReactElement {
  return <Screen title="Staff" />;
}
