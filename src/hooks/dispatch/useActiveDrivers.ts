import { useMemo } from 'react';
import { sortByName } from '../../formatting/sortByName';
import { queryActiveDrivers } from '../../store/queries/organizationQueries';
import { useDocuments } from '../data/useDocuments';
import { useActiveRole } from '../useSession';

export function useActiveDrivers() {
  const { logisticsOrgId } = useActiveRole().membership;
  const { data, ...result } = useDocuments(queryActiveDrivers(logisticsOrgId));
  const drivers = useMemo(() => data && sortByName(data, (driver) => driver.fullName), [data]);
  return { ...result, data: drivers };
}
