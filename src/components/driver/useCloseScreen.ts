import { useNavigation } from '@react-navigation/native';

/** Unlike `goBack`, a second tap or a late callback does not close the screen underneath. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
