import type { ReactElement } from 'react';
import { checkoutApi } from '../../api/checkout';
import { failureText } from '../../components/failureText';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';

interface CancelSheetProps {
  orderId: string;
  onStay(): void;
  /** The order may now be cancelled, paid or still pending. */
  onAsked(): void;
}

/** Asks before a payment is given up. It is the screen's own sheet, so that it goes when the result arrives. */
export function CancelSheet({ orderId, onStay, onAsked }: CancelSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { toast } = usePrompts();
  const [abandonOrder, { isLoading }] = checkoutApi.useAbandonOrderMutation();

  const cancel = async (): Promise<void> => {
    const { error } = await abandonOrder(orderId);
    if (error) toast(failureText(words, error), { failed: true });
    onAsked();
  };

  return (
    <Sheet title={t('checkout.cancel.title')} onClose={onStay}>
      <Txt tone="secondary">{t('checkout.cancel.body')}</Txt>
      <Button
        kind="danger"
        label={t('checkout.cancel.confirm')}
        busy={isLoading}
        onPress={() => void cancel()}
      />
      <Button kind="outline" label={t('checkout.cancel.stay')} disabled={isLoading} onPress={onStay} />
    </Sheet>
  );
}
