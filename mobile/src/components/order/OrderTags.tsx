import type { Order, StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../ui/Marks';
import { Row } from '../ui/Stack';
import { EVENT_MARKS, REFUND_MARKS } from './eventMarks';
import { shownStatus } from './orderText';

export function OrderTags({ order }: { order: Order | StaffOrder }): ReactElement {
  const { t } = useWords();
  const { refund } = order;
  const status = shownStatus(order.status, order);
  return (
    <Row wrap gap="xs">
      <Tag label={t(`orders.statuses.${status}`)} {...EVENT_MARKS[status]} />
      {refund !== 'none' && <Tag label={t(`orders.refunds.${refund}`)} {...REFUND_MARKS[refund]} />}
      {'needsReview' in order && order.needsReview && (
        <Tag label={t('orders.admin.review.flag')} mood="caution" icon="warning-outline" />
      )}
      {'unknownBankState' in order && order.unknownBankState !== null && (
        <Tag label={t('orders.admin.unknownState.flag')} mood="caution" icon="help-circle-outline" />
      )}
    </Row>
  );
}
