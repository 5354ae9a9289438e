import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CartScreen(): ReactElement {
  return <Screen title="Cart" />;
}
