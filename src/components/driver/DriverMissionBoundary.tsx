import type { ReactNode } from 'react';
import { useDriverMission } from '../../hooks/driver/useDriverMission';
import type { DriverMission } from '../../sync/missions/driverMissionSelectors';
import { QueryScreen } from '../ui';

interface DriverMissionBoundaryProps {
  missionId: string;
  /** The header's title until the mission has loaded. */
  title: string;
  children: (driverMission: DriverMission) => ReactNode;
}

export function DriverMissionBoundary({ missionId, title, children }: DriverMissionBoundaryProps) {
  const result = useDriverMission(missionId);
  return (
    <QueryScreen title={title} subject="this mission" result={result}>
      {children}
    </QueryScreen>
  );
}
