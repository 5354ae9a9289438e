import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function HistoryImportScreen(): ReactElement {
  return <Screen title="HistoryImport" />;
}
