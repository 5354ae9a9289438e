import { standsPaid } from '@gold-shop/core/orders/payment';
import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactNode } from 'react';
import { staffOrdersApi } from '../../api/staffOrders';
import { failureText } from '../../components/failureText';
import { usePrompts } from '../../components/Prompts';
import { IconButton } from '../../components/ui/IconButton';
import { useWords } from '../../i18n/useWords';
import { printPage } from '../../platform/printer';

export function PrintSlipButton({ order }: { order: StaffOrder }): ReactNode {
  const words = useWords();
  const { toast } = usePrompts();
  const [readSlip, { isFetching }] = staffOrdersApi.useLazyPackingSlipQuery({ refetchOnFocus: false });
  if (!printPage || !standsPaid(order)) return null;

  const print = async (): Promise<void> => {
    const { data, error } = await readSlip(order.id);
    if (error) toast(failureText(words, error), { failed: true });
    else if (data) printPage?.(data);
  };
  return (
    <IconButton
      icon="print-outline"
      label={words.t('orders.admin.printSlip')}
      disabled={isFetching}
      onPress={() => void print()}
    />
  );
}
