import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StoreEditScreen(): ReactElement {
  return <Screen title="StoreEdit" />;
}
