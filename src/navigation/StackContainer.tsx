import { NavigationContainer } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { navigationTheme } from '@/src/theme/navigationTheme';
import { Stack } from './Stack';

interface StackContainerProps extends PropsWithChildren {
  /** Mounted beside the screens, once navigation is possible. */
  linkHandler?: ReactNode;
}

/** Starts at the first route among `children`. */
export function StackContainer({ children, linkHandler }: StackContainerProps) {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        // The tabs stay mounted under every screen, and would render on each of a driver's keystrokes.
        screenOptions={({ route }) => ({ headerShown: false, freezeOnBlur: route.name === 'Home' })}
      >
        {children}
      </Stack.Navigator>
      {isReady && linkHandler}
    </NavigationContainer>
  );
}
