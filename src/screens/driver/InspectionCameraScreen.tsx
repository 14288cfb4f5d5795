import { getVehicleCondition } from '../../../domain';
import { WalkAroundCamera } from '../../components/camera/WalkAroundCamera';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import type { ScreenProps } from '../../navigation/Stack';

export function InspectionCameraScreen({ route: { params } }: ScreenProps<'InspectionCamera'>) {
  return (
    <DriverMissionBoundary missionId={params.missionId} title="Camera">
      {({ mission, records }) => (
        <WalkAroundCamera
          {...params}
          photos={getVehicleCondition(mission, records)[params.kind]?.photos ?? []}
        />
      )}
    </DriverMissionBoundary>
  );
}
