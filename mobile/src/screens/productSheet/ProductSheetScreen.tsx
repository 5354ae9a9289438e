import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useWords } from '../../i18n/useWords';

export function ProductSheetScreen(): ReactElement {
  const { t } = useWords();
  return <Screen title={t('common.staff')}>{null}</Screen>;
}
