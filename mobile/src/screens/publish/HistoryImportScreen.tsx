import type { ReactElement } from 'react';
import { serverUrl } from '../../api/httpClient';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/ui/Empty';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';
import { pickFile } from '../../platform/filePicker';
import { ImportForm } from './ImportForm';

export function HistoryImportScreen(): ReactElement {
  const { t } = useWords();
  const { copy, openLink } = useDeviceActions();
  const frame = { eyebrow: t('common.staff'), title: t('publish.home.HistoryImport.title') };
  if (pickFile) return <ImportForm frame={frame} pickFile={pickFile} />;

  const address = serverUrl('/app/staff/history');
  return (
    <Screen {...frame}>
      <Empty icon="desktop-outline" message={t('publish.history.inBrowser')} />
      <Ledger>
        <LinkRow
          label={t('publish.history.copyAddress')}
          note={address}
          endIcon="copy-outline"
          onPress={() => copy(address)}
        />
        <LinkRow
          label={t('publish.history.openBrowser')}
          endIcon="open-outline"
          onPress={() => openLink(address)}
        />
      </Ledger>
    </Screen>
  );
}
