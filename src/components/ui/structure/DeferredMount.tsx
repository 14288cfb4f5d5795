import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

interface DeferredMountProps extends PropsWithChildren {
  /** Mounts `children` now, if the background render has not done so yet. */
  isUrgent?: boolean;
}

/** Mounts `children` in a background render once their parent is shown, so they delay no paint. */
export function DeferredMount({ isUrgent = false, children }: DeferredMountProps) {
  const [isMounted, setIsMounted] = useState(isUrgent);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted || isUrgent ? children : null;
}
