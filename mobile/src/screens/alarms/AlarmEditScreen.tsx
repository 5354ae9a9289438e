import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AlarmEditScreen(): ReactElement {
  return <Screen title="AlarmEdit" />;
}
