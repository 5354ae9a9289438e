import type { ReactElement } from 'react';
import { FOLLOW_ORDERS, ordersApi } from '../../api/orders';
import { OrderBrowser } from '../../components/order/OrderBrowser';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { OrderDetail } from './OrderDetail';

export function OrdersScreen({ navigation }: RouteProps<'Orders'>): ReactElement {
  const { t } = useWords();
  const query = ordersApi.useOrdersInfiniteQuery(undefined, FOLLOW_ORDERS);
  return (
    <OrderBrowser
      title={t('orders.title')}
      eyebrow={t('orders.eyebrow')}
      query={query}
      empty={<BrowsePrompt icon="receipt-outline" message={t('orders.empty')} />}
      onOpen={(orderId) => navigation.navigate('Order', { orderId })}
      renderPane={(orderId) => <OrderDetail key={orderId} orderId={orderId} pane />}
    />
  );
}
