import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PricesScreen(): ReactElement {
  return <Screen title="Prices" />;
}
