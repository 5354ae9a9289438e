import type { ReactElement } from 'react';
import { staffOrdersApi } from '../../api/staffOrders';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { useWords } from '../../i18n/useWords';

/** Lifts the block on a customer who left too many orders unpaid. */
export function BlockedCustomer({ orderId }: { orderId: string }): ReactElement {
  const { t } = useWords();
  const { toast } = usePrompts();
  const [unblockCustomer, { error, isLoading }] = staffOrdersApi.useUnblockCustomerMutation();
  const unblock = async (): Promise<void> => {
    if ((await unblockCustomer(orderId)).data) toast(t('orders.admin.blocked.lifted'));
  };
  return (
    <>
      <Banner mood="caution" title={t('orders.admin.blocked.title')} message={t('orders.admin.blocked.note')}>
        <Button
          kind="link"
          label={t('orders.admin.blocked.action')}
          busy={isLoading}
          onPress={() => void unblock()}
        />
      </Banner>
      <FailureBanner error={error} />
    </>
  );
}
