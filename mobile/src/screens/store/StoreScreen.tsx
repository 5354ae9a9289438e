import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StoreScreen(): ReactElement {
  return <Screen title="Store" />;
}
