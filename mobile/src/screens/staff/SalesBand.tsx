import { useState, type ReactElement } from 'react';
import { shopInfoApi } from '../../api/shopInfo';
import { failureText } from '../../components/failureText';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import type { StaffStop } from './useStaffStops';

function PauseButton({ paused }: { paused: boolean }): ReactElement {
  const words = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const [pauseSales] = shopInfoApi.usePauseSalesMutation();
  const [busy, setBusy] = useState(false);

  const toggle = async (): Promise<void> => {
    setBusy(true);
    const { error } = await pauseSales(!paused);
    if (error) toast(failureText(words, error), { failed: true });
    await dispatch(refreshPrices());
    setBusy(false);
  };

  return (
    <Button
      small
      kind={paused ? 'fill' : 'outline'}
      icon={paused ? 'play-outline' : 'pause-outline'}
      label={words.t(paused ? 'shop.staff.resume' : 'shop.staff.pause')}
      busy={busy}
      onPress={() => void toggle()}
    />
  );
}

/** Whether the shop sells, and the one-tap pause. */
export function SalesBand({ stops }: { stops: readonly StaffStop[] }): ReactElement {
  const { t } = useWords();
  const selling = stops.length === 0;
  const tone = selling ? 'up' : 'caution';
  return (
    <Row wrap gap="md" justify="space-between">
      <Row role="status" style={{ flexShrink: 1 }}>
        <Icon name={selling ? 'checkmark-circle' : 'alert-circle'} size={28} tone={tone} />
        <Txt variant="heading" tone={selling ? 'text' : tone} style={{ flexShrink: 1 }}>
          {t(selling ? 'shop.staff.selling' : 'shop.staff.notSelling')}
        </Txt>
      </Row>
      {(!stops.includes('payments_off') || stops.includes('sales_paused')) && (
        <PauseButton paused={stops.includes('sales_paused')} />
      )}
    </Row>
  );
}
