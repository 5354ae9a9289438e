import type { OrderStep, StaffOrder } from '@gold-shop/core/orders/schemas';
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

  const agreed = async ({ number, status, total }: StaffOrder, step: OrderStep): Promise<boolean> => {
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
    return confirm({
      title: t(`${texts}.title`),
      body: t(`${texts}.body`),
      confirmLabel: t(`${texts}.confirm`),
    });
  };

  return {
    underWay: isLoading ? originalArgs?.step : undefined,
    error,
    async take(order, step) {
      if (isLoading || !(await agreed(order, step))) return false;
      const { data } = await stepOrder({ order, step });
      if (data) toast(data.status === order.status ? t('common.saved') : t(`orders.statuses.${data.status}`));
      return data !== undefined;
    },
  };
}
