import type { NavigationProp } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import type { RouteParams } from '@/src/navigation/Stack';
import { runInAct } from './runInAct';

/** Opens a stacked screen of the signed-in app directly, whichever tabs the role has. */
export async function openRoute<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
): Promise<void> {
  await screen.findByRole('tab', { name: 'Settings' });
  const home = screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === 'Home' && 'navigation' in props,
  );
  const navigation: NavigationProp<Record<string, object | undefined>> = home.props.navigation;
  await runInAct(() => navigation.navigate<string>(name, params));
}
