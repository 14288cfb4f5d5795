import { queryOpenMissions } from '../../store/queries/dispatchQueries';
import { useDocuments } from '../data/useDocuments';
import { useActiveRole } from '../useSession';

export function useOpenMissions() {
  const { logisticsOrgId } = useActiveRole().membership;
  return useDocuments(queryOpenMissions(logisticsOrgId));
}
