import { useState, type ReactElement } from 'react';
import { FOLLOW_STAFF_ORDERS, staffOrdersApi } from '../../api/staffOrders';
import { useLeaveQuestion } from '../../components/form/useLeaveGuard';
import { OrderBrowser } from '../../components/order/OrderBrowser';
import { SearchBox } from '../../components/product/SearchBox';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useLayout } from '../../theme/layout';
import { filterOf, QueueChips, queueNamed, type Queue } from './QueueChips';
import { StaffOrderDetail } from './StaffOrderDetail';

const TYPING_PAUSE_MS = 250;

export function StaffOrdersScreen({ navigation, route }: RouteProps<'StaffOrders'>): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const askToLeave = useLeaveQuestion();
  const queue = queueNamed(route.params?.queue);
  const setQueue = (chosen: Queue): void => navigation.setParams({ queue: chosen });
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS) || undefined;
  const [paneUnsaved, setPaneUnsaved] = useState(false);
  const query = staffOrdersApi.useStaffOrdersInfiniteQuery({ ...filterOf(queue), q }, FOLLOW_STAFF_ORDERS);
  const search = (text: string): void => {
    // A caller's order may be in any queue.
    if (typed === '' && queue !== 'all') setQueue('all');
    setTyped(text);
  };
  const empty =
    queue === 'all'
      ? { message: t(q ? 'orders.admin.noMatch' : 'orders.admin.empty') }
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
      actions={
        <IconButton
          icon="download-outline"
          label={t('files.orders.title')}
          onPress={() => navigation.navigate('OrderExport')}
        />
      }
      band={<SearchBox label={t('orders.admin.search')} text={typed} onChange={search} />}
      filters={<QueueChips wrap={wide} value={queue} onChange={setQueue} />}
      empty={<Empty icon={q ? 'search-outline' : 'file-tray-outline'} {...empty} />}
      onOpen={(orderId) => navigation.navigate('StaffOrder', { orderId })}
      renderPane={(orderId) => (
        <StaffOrderDetail key={orderId} orderId={orderId} pane onUnsaved={setPaneUnsaved} />
      )}
      mayLeavePane={paneUnsaved ? askToLeave : undefined}
    />
  );
}
