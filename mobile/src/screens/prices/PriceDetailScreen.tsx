import { useLayoutEffect, type ReactElement } from 'react';
import type { RouteProps } from '../../routes';
import { PriceDetail } from './detail/PriceDetail';

export function PriceDetailScreen({ route, navigation }: RouteProps<'PriceDetail'>): ReactElement {
  const { itemId, currency } = route.params;
  // From iOS 26 a swipe anywhere goes back, which would take a drag along the chart. The edge swipe stays.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return <PriceDetail key={`${itemId} ${currency}`} itemId={itemId} firstCurrency={currency} />;
}
