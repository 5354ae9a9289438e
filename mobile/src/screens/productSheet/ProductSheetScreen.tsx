import type { ReactElement } from 'react';
import { InBrowser } from '../../components/files/InBrowser';
import { Screen } from '../../components/Screen';
import { useWords } from '../../i18n/useWords';
import { pickFile } from '../../platform/filePicker';
import { SheetForm } from './SheetForm';

export function ProductSheetScreen(): ReactElement {
  const { t } = useWords();
  const frame = { eyebrow: t('common.staff'), title: t('files.products.title') };
  if (pickFile) return <SheetForm frame={frame} pickFile={pickFile} />;
  return (
    <Screen {...frame}>
      <InBrowser path="staff/products/spreadsheet" />
    </Screen>
  );
}
