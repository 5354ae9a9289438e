import type { ReactElement } from 'react';
import { serverUrl } from '../../api/httpClient';
import { useWords } from '../../i18n/useWords';
import { Empty } from '../ui/Empty';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { useDeviceActions } from '../useDeviceActions';

/** What a phone shows in place of a screen that reads or saves files. `path` is that screen's own. */
export function InBrowser({ path }: { path: string }): ReactElement {
  const { t } = useWords();
  const { copy, openLink } = useDeviceActions();
  const address = serverUrl(`/app/${path}`);
  return (
    <>
      <Empty icon="desktop-outline" message={t('files.inBrowser')} />
      <Ledger>
        <LinkRow
          label={t('files.copyAddress')}
          note={address}
          endIcon="copy-outline"
          onPress={() => copy(address)}
        />
        <LinkRow label={t('files.openBrowser')} endIcon="open-outline" onPress={() => openLink(address)} />
      </Ledger>
    </>
  );
}
