import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Banner } from '../ui/Marks';
import { EVENT_MARKS, REFUND_MARKS } from './eventMarks';

/** What an order waits for, why it ended and where its refund stands, worded for who is reading. */
export function OrderNews({ order, forStaff }: { order: Order; forStaff?: boolean }): ReactElement {
  const { t } = useWords();
  const { status, endReason, refund } = order;
  const texts = forStaff ? 'orders.admin' : 'orders';
  return (
    <>
      {status === 'pending_payment' && <Banner {...EVENT_MARKS[status]} message={t(`${texts}.pending`)} />}
      {endReason && <Banner {...EVENT_MARKS[status]} message={t(`${texts}.endReasons.${endReason}`)} />}
      {refund !== 'none' && (
        <Banner
          {...REFUND_MARKS[refund]}
          title={t(`orders.refunds.${refund}`)}
          message={t(`${texts}.refundNotes.${refund}`)}
        />
      )}
    </>
  );
}
