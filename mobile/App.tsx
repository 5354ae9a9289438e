import { useState, type ReactElement } from 'react';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/providers/AppProviders';
import { createAppStore } from './src/store/createAppStore';

export function App(): ReactElement {
  const [store] = useState(createAppStore);
  return (
    <AppProviders store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
