import type { Mission } from '../../../domain';
import { useLocationPermission } from '../../hooks/driver/useLocationPermission';
import { LocationNotice } from '../directions/LocationNotice';
import { ActionBar, Button, Screen } from '../ui';
import { UploadsBanner } from '../uploads/UploadsBanner';
import { STEPS } from './missionSteps';
import { StepHeader } from './StepHeader';
import { StepIntro } from './StepIntro';
import { useStartTransfer } from './useStartTransfer';
import { VehicleRouteCard } from './VehicleRouteCard';

export function StartTransferStep({ mission }: { mission: Mission }) {
  const startTransfer = useStartTransfer(mission.id);
  const { permission } = useLocationPermission();

  return (
    <Screen
      header={<StepHeader mission={mission} step={STEPS.startTransfer} />}
      footer={
        <ActionBar>
          <Button label="Start transfer" icon="navigate" onPress={startTransfer.run} />
        </ActionBar>
      }
    >
      <StepIntro
        icon="navigate"
        title="Ready to drive"
        message={`Once you start, ${mission.clientOrgName} and dispatch see your live position. Sharing stops when you finish the arrival inspection.`}
      />
      {/* Starting asks for a permission that is still undetermined, so only a denial is a warning. */}
      <LocationNotice isBackgroundNeeded={permission?.background === 'denied'} />
      <VehicleRouteCard mission={mission} />
      <UploadsBanner />
    </Screen>
  );
}
