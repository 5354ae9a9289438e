import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PricesScreen } from '../screens/prices/PricesScreen';
import { laterScreen } from './laterScreen';
import type { TabRoutes } from './routes';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabCapsule {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Prices" component={PricesScreen} />
      <Tab.Screen name="Catalogue" component={laterScreen('Catalogue')} />
      <Tab.Screen name="Tools" component={laterScreen('Tools')} />
      <Tab.Screen name="Store" component={laterScreen('Store')} />
    </Tab.Navigator>
  );
}
