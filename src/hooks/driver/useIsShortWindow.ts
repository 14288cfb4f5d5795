import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
