import type { ReactElement } from 'react';
import { InBrowser } from '../../components/files/InBrowser';
import { Screen } from '../../components/Screen';
import { useWords } from '../../i18n/useWords';
import { pickFile } from '../../platform/filePicker';
import { ImportedSeriesList } from './ImportedSeriesList';
import { ImportForm } from './ImportForm';

export function HistoryImportScreen(): ReactElement {
  const { t } = useWords();
  const frame = { eyebrow: t('common.staff'), title: t('publish.history.title') };
  if (pickFile) return <ImportForm frame={frame} pickFile={pickFile} />;
  return (
    <Screen {...frame}>
      <InBrowser path="staff/history" />
      <ImportedSeriesList />
    </Screen>
  );
}
