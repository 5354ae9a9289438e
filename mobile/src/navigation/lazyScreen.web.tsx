import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Empty } from '../components/ui/Empty';
import { useWords } from '../i18n/useWords';
import { usePalette } from '../theme/PaletteContext';
import type { LazyRoute } from './screens';

type Screens = typeof import('./screens');

// Late enough to leave the network to the first prices, early enough that the tools then work offline.
const PREFETCH_AFTER_MS = 1500;

const standIns: Partial<Record<LazyRoute, ComponentType>> = {};
let fetched: Screens | undefined;

async function fetchScreens(): Promise<Screens> {
  fetched = await import('./screens');
  return fetched;
}

// A failure shows when a screen is opened, which fetches again.
setTimeout(() => fetchScreens().catch(() => {}), PREFETCH_AFTER_MS);

function Fetching({ onFetched }: { onFetched(screens: Screens): void }): ReactElement {
  const { t } = useWords();
  const { link } = usePalette();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) fetchScreens().then(onFetched, () => setFailed(true));
  }, [failed, onFetched]);

  const retry = { label: t('common.retry'), onPress: () => setFailed(false) };
  return (
    <View style={{ flex: 1, justifyContent: 'center' }}>
      {failed ? (
        <Empty icon="cloud-offline-outline" message={t('errors.offline')} action={retry} />
      ) : (
        <ActivityIndicator color={link} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

export function lazyScreen(name: LazyRoute): ComponentType {
  return (standIns[name] ??= function Later(props: object): ReactElement {
    const [screens, setScreens] = useState(fetched);
    return screens ? createElement(screens.screenOf(name), props) : <Fetching onFetched={setScreens} />;
  });
}
