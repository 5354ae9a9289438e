import type { ReactElement } from 'react';
import { FOLLOW_STAFF_ORDERS, staffOrdersApi, type OrderFilter } from '../../api/staffOrders';
import { ChipRail } from '../../components/ui/ChipRail';
import { Chips } from '../../components/ui/Choices';
import { useWords } from '../../i18n/useWords';

// Those that need work come first.
const QUEUES = [
  'all',
  'paid',
  'preparing',
  'review',
  'refund_due',
  'shipped',
  'pending_payment',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export type Queue = (typeof QUEUES)[number];

export const queueNamed = (name?: string): Queue => QUEUES.find((queue) => queue === name) ?? 'all';

export function filterOf(queue: Queue): OrderFilter {
  if (queue === 'all') return {};
  if (queue === 'review') return { review: 'needed' };
  return queue === 'refund_due' ? { refund: 'due' } : { status: queue };
}

interface QueueChipsProps {
  value: Queue;
  onChange(queue: Queue): void;
  /** All in view, for a large screen, where a mouse could not scroll them. */
  wrap: boolean;
}

export function QueueChips({ wrap, ...choice }: QueueChipsProps): ReactElement {
  const { t, format } = useWords();
  const { currentData } = staffOrdersApi.useOrderCountsQuery(undefined, FOLLOW_STAFF_ORDERS);
  const counts: Partial<Record<Queue, number>> = { ...currentData, refund_due: currentData?.refundDue };
  const nameOf = (queue: Queue): string => {
    if (queue === 'all') return t('orders.admin.all');
    if (queue === 'review') return t('orders.admin.review.flag');
    return queue === 'refund_due' ? t('orders.refunds.due') : t(`orders.statuses.${queue}`);
  };
  const options = QUEUES.map((value) => ({
    value,
    label: counts[value] ? `${nameOf(value)} (${format.number(counts[value])})` : nameOf(value),
  }));
  const Choice = wrap ? Chips : ChipRail;
  return <Choice label={t('orders.admin.filter')} options={options} {...choice} />;
}
