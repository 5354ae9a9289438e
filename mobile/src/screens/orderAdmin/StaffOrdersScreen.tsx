import { useState, type ReactElement } from 'react';
import { FOLLOW_STAFF_ORDERS, staffOrdersApi } from '../../api/staffOrders';
import { useLeaveQuestion } from '../../components/form/useLeaveGuard';
import { OrderBrowser } from '../../components/order/OrderBrowser';
import { Empty } from '../../components/ui/Empty';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useLayout } from '../../theme/layout';
import { filterOf, QueueChips, type Queue } from './QueueChips';
import { StaffOrderDetail } from './StaffOrderDetail';

export function StaffOrdersScreen({ navigation }: RouteProps<'StaffOrders'>): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const askToLeave = useLeaveQuestion();
  const [queue, setQueue] = useState<Queue>('all');
  const [paneUnsaved, setPaneUnsaved] = useState(false);
  const query = staffOrdersApi.useStaffOrdersInfiniteQuery(filterOf(queue), FOLLOW_STAFF_ORDERS);
  const empty =
    queue === 'all'
      ? { message: t('orders.admin.empty') }
      : {
          message: t('orders.admin.emptyFilter'),
          action: { label: t('orders.admin.showAll'), onPress: () => setQueue('all') },
        };
  return (
    <OrderBrowser
      title={t('orders.admin.title')}
      eyebrow={t('common.staff')}
      query={query}
      withRecipient
      filters={<QueueChips wrap={wide} value={queue} onChange={setQueue} />}
      empty={<Empty icon="file-tray-outline" {...empty} />}
      onOpen={(orderId) => navigation.navigate('StaffOrder', { orderId })}
      renderPane={(orderId) => (
        <StaffOrderDetail key={orderId} orderId={orderId} pane onUnsaved={setPaneUnsaved} />
      )}
      mayLeavePane={paneUnsaved ? askToLeave : undefined}
    />
  );
}
