import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen with `action`. A stack action applies to the top
 * screen, so it is skipped when a second tap or a late reply comes after the user has left.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return (action: NavigationAction = CommonActions.goBack()) => {
    if (navigation.isFocused()) navigation.dispatch(action);
  };
}
