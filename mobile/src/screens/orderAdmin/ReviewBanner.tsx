import { difference } from '@gold-shop/core/common/decimal';
import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';

function BothTotals({ order: { total, totalWhenPaid } }: { order: StaffOrder }): ReactElement {
  const { t, format } = useWords();
  return (
    <Ledger>
      <ValueRow label={t('orders.admin.review.charged')} value={format.lira(total)} />
      <ValueRow
        label={t('orders.admin.review.totalWhenPaid')}
        value={totalWhenPaid === null ? t('orders.admin.review.notKnown') : format.lira(totalWhenPaid)}
      />
      {totalWhenPaid !== null && (
        <ValueRow
          total
          tone="down"
          label={t('checkout.renewal.difference')}
          value={format.money(difference(total, totalWhenPaid), { places: 0, signed: true })}
        />
      )}
    </Ledger>
  );
}

interface ReviewBannerProps {
  order: StaffOrder;
  busy?: boolean;
  onReviewed(): void;
}

/** Why an order cannot ship until staff have looked at it. */
export function ReviewBanner({ order, busy, onReviewed }: ReviewBannerProps): ReactElement {
  const { t } = useWords();
  const isLate = order.reviewReasons.includes('late_charge');
  const notes = [
    order.reviewReasons.includes('security') && t('orders.admin.review.note'),
    isLate &&
      t(order.totalWhenPaid === null ? 'orders.admin.review.lateDelayed' : 'orders.admin.review.lateRise'),
  ];
  return (
    <Column gap="sm">
      <Banner
        mood="caution"
        title={t('orders.admin.review.flag')}
        message={notes.filter(Boolean).join('\n\n')}
      />
      {isLate && <BothTotals order={order} />}
      <Button
        kind="outline"
        label={t(isLate ? 'orders.admin.review.acceptPrice' : 'orders.admin.review.action')}
        busy={busy}
        onPress={onReviewed}
      />
    </Column>
  );
}
