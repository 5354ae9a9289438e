import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { TrailFinder } from '../components/useGoBack';
import { useWords } from '../i18n/useWords';
import { AlarmListener } from '../push/AlarmListener';
import type { StackRoutes } from '../routes';
import { PendingOrderWatcher } from '../screens/checkout/PendingOrderWatcher';
import { SessionKeeper } from '../session/SessionKeeper';
import { useShopFacts } from '../store/priceHooks';
import { usePalette } from '../theme/PaletteContext';
import { lazyScreen } from './lazyScreen';
import { linking, PUSHED_ROUTES } from './linking';
import { TabNavigator } from './TabNavigator';
import { trailTo } from './trail';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { t } = useWords();
  const { page } = usePalette();
  const shopName = useShopFacts()?.name || t('common.appName');
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => shopName }}
      onReady={() => setReady(true)}
    >
      <TrailFinder value={trailTo}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} component={lazyScreen(name)} />
          ))}
        </Stack.Navigator>
      </TrailFinder>
      {/* These navigate by themselves, so they wait for the navigator. */}
      {ready && (
        <>
          <SessionKeeper />
          <AlarmListener />
          <PendingOrderWatcher />
        </>
      )}
    </NavigationContainer>
  );
}
