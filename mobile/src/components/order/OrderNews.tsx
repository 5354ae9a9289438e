import type { Order, StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Banner } from '../ui/Marks';
import { EVENT_MARKS, REFUND_MARKS } from './eventMarks';
import { shownStatus } from './orderText';

/** What an order waits for, why it ended and where its refund stands, worded for who is reading. */
export function OrderNews({ order }: { order: Order | StaffOrder }): ReactElement {
  const { t } = useWords();
  const { status, endReason, refund } = order;
  const forStaff = 'atFormerBank' in order;
  const texts = forStaff ? 'orders.admin' : 'orders';
  const bankTexts = forStaff && order.atFormerBank ? 'orders.admin.formerBank' : texts;
  const marks = EVENT_MARKS[shownStatus(status, order)];
  const stock =
    forStaff && order.restocked !== null
      ? ` ${t(order.restocked ? 'orders.admin.return.restocked' : 'orders.admin.return.notRestocked')}`
      : '';
  return (
    <>
      {status === 'pending_payment' && (
        <Banner
          {...marks}
          message={t(order.awaitingBank ? `${bankTexts}.awaitingBank` : `${texts}.pending`)}
        />
      )}
      {endReason && <Banner {...marks} message={t(`${texts}.endReasons.${endReason}`) + stock} />}
      {refund !== 'none' && (
        <Banner
          {...REFUND_MARKS[refund]}
          title={t(`orders.refunds.${refund}`)}
          message={t(`${bankTexts}.refundNotes.${refund}`)}
        />
      )}
    </>
  );
}
