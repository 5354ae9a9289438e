import type { Order } from '@gold-shop/core/orders/schemas';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { OrderTags } from './OrderTags';
import { totalLabel } from './orderText';

interface OrderFrameProps {
  query: { currentData?: Order; error?: unknown; isFetching: boolean; refetch(): Promise<unknown> };
  pane?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** The screen around one order, with its total and status on the band. Its children show once it has loaded. */
export function OrderFrame({ query, children, ...frame }: PropsWithChildren<OrderFrameProps>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const order = query.currentData;
  return (
    <Screen
      {...frame}
      title={order ? t('orders.numbered', { number: order.number }) : t('orders.order')}
      eyebrow={order && format.dateTime(order.createdAt)}
      onRefresh={query.refetch}
      band={
        order && (
          <>
            <Column accessible>
              <Txt variant="figure">{format.lira(order.total)}</Txt>
              <Txt variant="note" tone="secondary">
                {totalLabel(words, order)}
              </Txt>
            </Column>
            <OrderTags order={order} />
          </>
        )
      }
    >
      <Loaded query={query}>{() => children}</Loaded>
    </Screen>
  );
}
