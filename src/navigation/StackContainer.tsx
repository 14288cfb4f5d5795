import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { navigationTheme } from '@/src/theme/navigationTheme';
import { Stack } from './Stack';

/** Starts at the first route among `children`. */
export function StackContainer({ children }: PropsWithChildren) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // The tabs stay mounted under every screen, and would render on each of a driver's keystrokes.
        screenOptions={({ route }) => ({ headerShown: false, freezeOnBlur: route.name === 'Home' })}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
