import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PromptsProvider } from '../components/Prompts';
import { FailureWatcher } from '../components/useStandingFailure';
import { KeyboardRoot } from '../platform/keyboard';
import type { AppStore } from '../store/createAppStore';
import { CrashBoundary } from './CrashBoundary';
import { LaunchGate } from './LaunchGate';
import { LivePrices } from './LivePrices';
import { LookProvider } from './LookProvider';
import { QueryRetrier } from './QueryRetrier';
import { ShopInfoKeeper } from './ShopInfoKeeper';

export function AppProviders({ store, children }: PropsWithChildren<{ store: AppStore }>): ReactElement {
  return (
    <Provider store={store}>
      <LivePrices />
      <QueryRetrier />
      <FailureWatcher />
      <ShopInfoKeeper />
      <SafeAreaProvider>
        <KeyboardRoot>
          <LookProvider>
            <LaunchGate>
              <CrashBoundary>
                <PromptsProvider>{children}</PromptsProvider>
              </CrashBoundary>
            </LaunchGate>
          </LookProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </Provider>
  );
}
