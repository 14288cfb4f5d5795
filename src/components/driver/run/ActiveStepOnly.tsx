import { createContext, use, type PropsWithChildren } from 'react';

export const IsStepActiveContext = createContext(false);

/** Mounts `children` once their step has been painted. The next step starts no GPS and no map. */
export function ActiveStepOnly({ children }: PropsWithChildren) {
  return use(IsStepActiveContext) ? children : null;
}
