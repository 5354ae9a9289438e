import type { OrderStep, StaffOrder } from '@gold-shop/core/orders/schemas';
import { toFailure } from '../../api/failure';
import { staffOrdersApi } from '../../api/staffOrders';
import { usePrompts } from '../../components/Prompts';
import { useWords } from '../../i18n/useWords';

interface OrderSteps {
  /** The step on its way to the server. */
  underWay?: OrderStep;
  error: unknown;
  /** Asks first where the step cannot be undone. Resolves to whether it was taken. */
  take(order: StaffOrder, step: OrderStep): Promise<boolean>;
}

export function useOrderSteps(): OrderSteps {
  const { t, format } = useWords();
  const { confirm, toast } = usePrompts();
  const [stepOrder, { error, isLoading, originalArgs }] = staffOrdersApi.useStepOrderMutation();

  const agreed = async (
    { number, status, total, reviewReasons }: StaffOrder,
    step: OrderStep,
  ): Promise<boolean> => {
    if (step.status === 'cancelled') {
      return confirm({
        title: t('orders.admin.cancel.title', { number }),
        body: t(`orders.admin.cancel.${status === 'pending_payment' ? 'unpaid' : 'paid'}`, {
          total: format.lira(total),
        }),
        confirmLabel: t('orders.admin.cancel.confirm'),
        cancelLabel: t('orders.admin.cancel.keep'),
        destructive: true,
      });
    }
    if (!step.reviewed && step.status !== 'delivered') return true;
    const texts = step.reviewed ? 'orders.admin.review' : 'orders.admin.deliver';
    const risks = reviewReasons.map((reason) => t(`orders.admin.review.risks.${reason}`));
    return confirm({
      title: t(`${texts}.title`),
      body: step.reviewed ? risks.join('\n\n') : t('orders.admin.deliver.body'),
      confirmLabel: t(`${texts}.confirm`),
    });
  };

  /** Where the bank did not confirm the whole charge, asks whether to ship all the same. */
  const send = async (order: StaffOrder, step: OrderStep): Promise<StaffOrder | undefined> => {
    const reply = await stepOrder({ order, step });
    const { code } = toFailure(reply.error);
    if (code !== 'payment_unconfirmed' && code !== 'charge_part_refunded') return reply.data;
    const overruled = await confirm({
      title: t('orders.admin.shipAnyway.title'),
      body: `${t(`errors.${code}`)} ${t('orders.admin.shipAnyway.body')}`,
      confirmLabel: t('orders.admin.shipAnyway.confirm'),
      destructive: true,
    });
    return overruled ? (await stepOrder({ order, step: { ...step, confirm: true } })).data : undefined;
  };

  return {
    underWay: isLoading ? originalArgs?.step : undefined,
    error,
    async take(order, step) {
      if (isLoading || !(await agreed(order, step))) return false;
      const data = await send(order, step);
      if (data) toast(data.status === order.status ? t('common.saved') : t(`orders.statuses.${data.status}`));
      return data !== undefined;
    },
  };
}
