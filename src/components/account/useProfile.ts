import { useDocument } from '../../hooks/data/useDocument';
import { useSession } from '../../hooks/useSession';
import { queryUser } from '../../store/queries/sessionQueries';

export function useProfile() {
  return useDocument(queryUser(useSession().user.id));
}

/** Returns the profile's name, or the name from sign-up until the profile has loaded. */
export function useFullName(): string {
  const { user } = useSession();
  return useProfile().data?.fullName ?? user.fullName;
}
