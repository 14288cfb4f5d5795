import { getVehicleCondition } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { DamageForm } from '@/src/components/inspection/damage/DamageForm';
import type { ScreenProps } from '@/src/navigation/Stack';

export function DamageScreen({ route: { params } }: ScreenProps<'Damage'>) {
  return (
    <DriverMissionBoundary missionId={params.missionId} title="Damage">
      {({ mission, records }) => (
        <DamageForm {...params} damages={getVehicleCondition(mission, records).damages} />
      )}
    </DriverMissionBoundary>
  );
}
