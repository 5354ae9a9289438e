import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { Order, OrderPage } from '@gold-shop/core/orders/schemas';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { ListScreen } from '../ListScreen';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { Panes } from '../ui/Panes';
import { LedgerBones } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { OrderCard } from './OrderCard';

interface OrderPages {
  currentData?: { pages: OrderPage[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch(): Promise<unknown>;
  fetchNextPage(): unknown;
}

interface OrderBrowserProps {
  title: string;
  eyebrow: string;
  query: OrderPages;
  band?: ReactNode;
  actions?: ReactNode;
  filters?: ReactNode;
  empty: ReactNode;
  withRecipient?: boolean;
  /** Where the window is too narrow for a detail pane. */
  onOpen(orderId: string): void;
  renderPane(orderId: string): ReactElement;
  /** Set while the pane holds typed text, and asked before it gives way to another order. */
  mayLeavePane?(): Promise<boolean>;
}

/** Orders under their dates, paged; on a tablet, with the chosen one beside them. */
export function OrderBrowser({ query, ...props }: OrderBrowserProps): ReactElement {
  const { t, format } = useWords();
  const { wide } = useLayout();
  const pages = query.currentData?.pages;
  const orders = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const [paneId, setPaneId] = useState<string>();
  // Fixed once, so that a new order never takes the pane from the one being read.
  if (wide && !paneId && orders[0]) setPaneId(orders[0].id);

  const open = async ({ id }: Order): Promise<void> => {
    if (!wide) return props.onOpen(id);
    if (id !== paneId && (await props.mayLeavePane?.()) !== false) setPaneId(id);
  };

  const renderOrder = (order: Order, index: number): ReactElement => {
    const above = orders[index - 1];
    return (
      <Column gap="sm">
        {(!above || istanbulDay(above.createdAt) !== istanbulDay(order.createdAt)) && (
          <Txt variant="eyebrow" tone="link" role="heading" style={above && { marginTop: SPACE.md }}>
            {format.date(order.createdAt, 'long')}
          </Txt>
        )}
        <OrderCard
          order={order}
          current={wide && order.id === paneId}
          withRecipient={props.withRecipient}
          onPress={() => void open(order)}
        />
      </Column>
    );
  };

  const list = (
    <ListScreen
      title={props.title}
      eyebrow={props.eyebrow}
      band={props.band}
      actions={props.actions}
      items={orders}
      keyOf={(order) => order.id}
      renderItem={renderOrder}
      before={props.filters}
      after={
        <Loaded query={query}>
          {() => (orders.length === 0 ? props.empty : query.hasNextPage && <LedgerBones rows={1} />)}
        </Loaded>
      }
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
  // A pane with typed text stays when the tablet is turned.
  if ((!wide && !props.mayLeavePane) || (pages && !paneId)) return list;
  const detail = paneId ? props.renderPane(paneId) : <Screen pane title={t('orders.order')} />;
  return <Panes list={list} detail={detail} />;
}
