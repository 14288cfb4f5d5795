import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/src/components/ui';
import { SettingsScreen } from '@/src/screens/common/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  Dispatch: 'file-tray-full',
  Fleet: 'car-sport',
  History: 'time',
  Invoices: 'receipt',
  Manage: 'people',
  Missions: 'navigate',
  Money: 'wallet',
  Plan: 'calendar',
  Settings: 'settings',
  Transfers: 'swap-horizontal',
} as const;

type TabName = keyof typeof TAB_ICONS;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-sheet"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as TabName];
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-[60px] flex-1 items-center justify-center gap-1 active:opacity-70"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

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
