import { createContext, use } from 'react';
import type { AppRole, Membership } from '@/domain';
import type { AuthUser } from '@/src/services/backendServices';

export interface ActiveRole {
  membership: Membership;
  appRole: AppRole;
}

export interface Session {
  user: AuthUser;
  /** Active and removed ones: a removed driver can still read their invoices. */
  memberships: Membership[];
  activeRole: ActiveRole | null;
}

export const SessionContext = createContext<Session | null>(null);

/** For screens behind sign-in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider.');
  return session;
}

/** For screens behind the organization picker. */
export function useActiveRole(): ActiveRole {
  const { activeRole } = useSession();
  if (!activeRole) throw new Error('useActiveRole requires session.activeRole, which is null.');
  return activeRole;
}

/** The unit in which the active organization reads distances. */
export function useDistanceUnit(): Membership['distanceUnit'] {
  return useSession().activeRole?.membership.distanceUnit ?? 'km';
}
