import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AlarmsScreen(): ReactElement {
  return <Screen title="Alarms" />;
}
