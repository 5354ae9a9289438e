import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '../routes';
import { PricesScreen } from '../screens/prices/PricesScreen';
import { lazyScreen } from './lazyScreen';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabCapsule {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Prices" component={PricesScreen} />
      <Tab.Screen name="Catalogue" component={lazyScreen('Catalogue')} />
      <Tab.Screen name="Tools" component={lazyScreen('Tools')} />
      <Tab.Screen name="Store" component={lazyScreen('Store')} />
    </Tab.Navigator>
  );
}
