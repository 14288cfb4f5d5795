import { getVehicleCondition } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { WalkAroundCamera } from '@/src/components/inspection/camera/WalkAroundCamera';
import type { ScreenProps } from '@/src/navigation/Stack';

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
