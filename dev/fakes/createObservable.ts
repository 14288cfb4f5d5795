/** A value with change listeners, through which tests and the dev menu control the fakes. */
export function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();

  const subscribe = (listener: (value: Value) => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  return {
    getValue: () => value,
    setValue: (nextValue: Value) => {
      value = nextValue;
      for (const listener of [...listeners]) listener(nextValue);
    },
    subscribe,
    /** Reports the current value, then each change. */
    watchValue: (listener: (value: Value) => void) => {
      listener(value);
      return subscribe(listener);
    },
  };
}
