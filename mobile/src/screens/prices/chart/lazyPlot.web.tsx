import { lazy, type ReactElement } from 'react';
import { Empty } from '../../../components/ui/Empty';
import { useWords } from '../../../i18n/useWords';

function PlotMissing(): ReactElement {
  const { t } = useWords();
  // React keeps a lazy component's first result, and a new release may have renamed the file.
  const retry = { label: t('common.retry'), onPress: () => window.location.reload() };
  return <Empty icon="cloud-offline-outline" message={t('prices.chart.notLoaded')} action={retry} />;
}

export const Plot = lazy(() =>
  import('./Plot').then(
    (loaded) => ({ default: loaded.Plot }),
    () => ({ default: PlotMissing }),
  ),
);
