import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { PricesScreen } from '../screens/prices/PricesScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import type { TabRoutes } from './routes';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabCapsule {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Prices" component={PricesScreen} />
      <Tab.Screen name="Catalogue" component={CatalogueScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Store" component={StoreScreen} />
    </Tab.Navigator>
  );
}
