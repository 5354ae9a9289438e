import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PriceDetailScreen(): ReactElement {
  return <Screen title="PriceDetail" />;
}
