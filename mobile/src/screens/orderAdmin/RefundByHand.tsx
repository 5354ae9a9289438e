import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { staffOrdersApi } from '../../api/staffOrders';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { useWords } from '../../i18n/useWords';

/** Closes a refund that staff made in parts in the bank's panel, which the server cannot add up. */
export function RefundByHand({ order }: { order: StaffOrder }): ReactElement {
  const { t, format } = useWords();
  const { confirm, toast } = usePrompts();
  const [recordRefund, { error, isLoading }] = staffOrdersApi.useRecordRefundMutation();

  const record = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('orders.admin.refundByHand.title'),
      body: t('orders.admin.refundByHand.body', { total: format.lira(order.total) }),
      confirmLabel: t('orders.admin.refundByHand.confirm'),
    });
    if (agreed && (await recordRefund(order.id)).data) toast(t('common.saved'));
  };

  return (
    <>
      <Button
        kind="outline"
        label={t('orders.admin.refundByHand.action')}
        busy={isLoading}
        onPress={() => void record()}
      />
      {error && <FailureBanner error={error} />}
    </>
  );
}
