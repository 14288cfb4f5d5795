import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { navigationTheme } from '@/src/theme/navigationTheme';
import { Stack } from './Stack';

/** Starts at the first route among `children`. */
export function StackContainer({ children }: PropsWithChildren) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
