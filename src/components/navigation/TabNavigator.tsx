import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FavoritesScreen } from '../favorites/FavoritesScreen';
import { LogsScreen } from '../history/LogsScreen';
import { MixScreen } from '../mix/MixScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SheetsScreen } from '../sheets/SheetsScreen';
import { DeferredMount } from '../ui/Deferred';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <DeferredMount>{children}</DeferredMount>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Mix" component={MixScreen} />
      <Tab.Screen name="Sheets" component={SheetsScreen} />
      <Tab.Screen name="Logs" component={LogsScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
