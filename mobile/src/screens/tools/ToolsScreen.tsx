import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ToolsScreen(): ReactElement {
  return <Screen title="Tools" />;
}
