import type { Order, StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../ui/Marks';
import { Row } from '../ui/Stack';
import { EVENT_MARKS, REFUND_MARKS } from './eventMarks';

export function OrderTags({ order }: { order: Order | StaffOrder }): ReactElement {
  const { t } = useWords();
  const { status, refund } = order;
  return (
    <Row wrap gap="xs">
      <Tag label={t(`orders.statuses.${status}`)} {...EVENT_MARKS[status]} />
      {refund !== 'none' && <Tag label={t(`orders.refunds.${refund}`)} {...REFUND_MARKS[refund]} />}
      {'needsReview' in order && order.needsReview && (
        <Tag label={t('orders.admin.review.flag')} mood="caution" icon="warning-outline" />
      )}
    </Row>
  );
}
