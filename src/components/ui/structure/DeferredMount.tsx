import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Mounts `children` in a background render once their parent is shown, so they delay no paint. */
export function DeferredMount({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
