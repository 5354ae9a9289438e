import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';

const SNIPPETS = {
  feed: 'gold-shop feed --url URL --every 15 --field xauUsd=… --field usdTry=… --field eurTry=…',
  bank: 'GATEWAY_URL=\nGATEWAY_CLIENT_ID=\nGATEWAY_STORE_KEY=\nGATEWAY_API_USER=\nGATEWAY_API_PASSWORD=',
};

/** The setup steps that hold secrets, and so are done on the server. */
export type ServerStep = keyof typeof SNIPPETS;

export function ServerSetupSheet({ step, onClose }: { step: ServerStep; onClose(): void }): ReactElement {
  const { t } = useWords();
  const { copy } = useDeviceActions();
  const copyAndClose = (): void => {
    copy(SNIPPETS[step]);
    onClose();
  };
  return (
    <Sheet
      title={t(`shop.staff.setup.${step}.title`)}
      onClose={onClose}
      actions={
        <Button
          kind="outline"
          icon="copy-outline"
          label={t('shop.staff.server.copy')}
          onPress={copyAndClose}
        />
      }
    >
      <Txt>{t(`shop.staff.server.${step}`)}</Txt>
      <Panel>
        <Txt variant="value" selectable>
          {SNIPPETS[step]}
        </Txt>
      </Panel>
    </Sheet>
  );
}
