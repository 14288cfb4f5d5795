import { getVehicleCondition } from '../../../domain';
import { DamageForm } from '../../components/damage/DamageForm';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import type { ScreenProps } from '../../navigation/Stack';

export function DamageScreen({ route: { params } }: ScreenProps<'Damage'>) {
  return (
    <DriverMissionBoundary missionId={params.missionId} title="Damage">
      {({ mission, records }) => (
        <DamageForm {...params} damages={getVehicleCondition(mission, records).damages} />
      )}
    </DriverMissionBoundary>
  );
}
