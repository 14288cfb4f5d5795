import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing does not query on each keystroke. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);
  return debouncedValue;
}
