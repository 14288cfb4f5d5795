import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a background render, so that off-screen content doesn't delay a paint. */
export function DeferredMount({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
