import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function HoldingEditScreen(): ReactElement {
  return <Screen title="HoldingEdit" />;
}
