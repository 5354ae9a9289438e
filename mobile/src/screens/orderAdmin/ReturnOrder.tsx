import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import { useState, type ReactElement } from 'react';
import { staffOrdersApi } from '../../api/staffOrders';
import { failureText } from '../../components/failureText';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Tile } from '../../components/ui/Choices';
import { Sheet } from '../../components/ui/Sheet';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';

function ReturnSheet({ order, onClose }: { order: StaffOrder; onClose(): void }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { toast } = usePrompts();
  // No default: a damaged piece must not go back on sale by oversight.
  const [restock, setRestock] = useState<boolean>();
  const [returnOrder, { isLoading }] = staffOrdersApi.useReturnOrderMutation();

  const submit = async (): Promise<void> => {
    const { error } = await returnOrder({ id: order.id, restock: restock === true });
    toast(error ? failureText(words, error) : t('orders.refundStarted'), { failed: Boolean(error) });
    onClose();
  };

  return (
    <Sheet
      title={t('orders.admin.return.title', { number: order.number })}
      onClose={onClose}
      actions={
        <>
          <Button
            kind="danger"
            label={t('orders.admin.return.confirm', { total: format.lira(order.total) })}
            disabled={restock === undefined}
            busy={isLoading}
            onPress={() => void submit()}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Txt tone="secondary">{t('orders.admin.return.body')}</Txt>
      <Txt variant="strong">{t('orders.admin.return.stock')}</Txt>
      <Column gap="sm" role="radiogroup" aria-label={t('orders.admin.return.stock')}>
        {[true, false].map((choice) => (
          <Tile key={String(choice)} selected={restock === choice} onSelect={() => setRestock(choice)}>
            <Txt variant="value">
              {t(choice ? 'orders.admin.return.restock' : 'orders.admin.return.keepOut')}
            </Txt>
          </Tile>
        ))}
      </Column>
    </Sheet>
  );
}

export function ReturnOrder({ order }: { order: StaffOrder }): ReactElement {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label={t('orders.admin.return.action')} onPress={() => setAsking(true)} />
      {asking && <ReturnSheet order={order} onClose={() => setAsking(false)} />}
    </>
  );
}
