import { useState, type ReactElement } from 'react';
import { serverNow, useServerClock } from '../../api/serverClock';
import { Button } from '../../components/ui/Button';
import { useWords } from '../../i18n/useWords';

// Each new code voids the one before, which may not have arrived yet.
const PAUSE_MS = 30_000;

/** `onResend` resolves to whether a code was sent. */
export function ResendButton({ onResend }: { onResend(): Promise<boolean> }): ReactElement {
  const { t } = useWords();
  const [busy, setBusy] = useState(false);
  const [pauseEndMs, setPauseEndMs] = useState(0);
  const seconds = useServerClock((nowMs) => Math.max(0, Math.ceil((pauseEndMs - nowMs) / 1000)));

  const resend = async (): Promise<void> => {
    setBusy(true);
    if (await onResend()) setPauseEndMs(serverNow() + PAUSE_MS);
    setBusy(false);
  };
  return (
    <Button
      kind="link"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      busy={busy}
      disabled={seconds > 0}
      onPress={resend}
    />
  );
}
