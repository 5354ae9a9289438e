import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ProductScreen(): ReactElement {
  return <Screen title="Product" />;
}
