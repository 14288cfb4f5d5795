import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing does not query on each keystroke. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
