import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { SettingsScreen } from '../../screens/common/SettingsScreen';
import { TabBar, type TabName } from './TabBar';

const Tab = createBottomTabNavigator();

/** Shows `screens` in order, followed by Settings, which every role has. */
export function RoleTabs({ screens }: { screens: Partial<Record<TabName, ComponentType>> }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries({ ...screens, Settings: SettingsScreen }).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
