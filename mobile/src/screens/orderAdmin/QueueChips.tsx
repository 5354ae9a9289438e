import type { ReactElement } from 'react';
import type { OrderFilter } from '../../api/staffOrders';
import { ChipRail } from '../../components/ui/ChipRail';
import { Chips } from '../../components/ui/Choices';
import { useWords } from '../../i18n/useWords';

// Those that need work come first.
const QUEUES = [
  'all',
  'paid',
  'preparing',
  'shipped',
  'refund_due',
  'pending_payment',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export type Queue = (typeof QUEUES)[number];

export function filterOf(queue: Queue): OrderFilter {
  if (queue === 'all') return {};
  return queue === 'refund_due' ? { refund: 'due' } : { status: queue };
}

interface QueueChipsProps {
  value: Queue;
  onChange(queue: Queue): void;
  /** All in view, for a large screen, where a mouse could not scroll them. */
  wrap: boolean;
}

export function QueueChips({ wrap, ...choice }: QueueChipsProps): ReactElement {
  const { t } = useWords();
  const nameOf = (queue: Queue): string => {
    if (queue === 'all') return t('orders.admin.all');
    return queue === 'refund_due' ? t('orders.refunds.due') : t(`orders.statuses.${queue}`);
  };
  const options = QUEUES.map((value) => ({ value, label: nameOf(value) }));
  const Choice = wrap ? Chips : ChipRail;
  return <Choice label={t('orders.admin.filter')} options={options} {...choice} />;
}
