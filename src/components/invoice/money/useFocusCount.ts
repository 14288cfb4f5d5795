import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** A `refreshKey` that changes when the screen gains the focus, but not when it loses it. */
export function useFocusCount(): number {
  const [focusCount, setFocusCount] = useState(0);
  useFocusEffect(useCallback(() => setFocusCount((count) => count + 1), []));
  return focusCount;
}
