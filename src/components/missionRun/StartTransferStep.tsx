import { View } from 'react-native';
import type { Mission } from '../../../domain';
import { useLocationPermission } from '../../hooks/driver/useLocationPermission';
import { useNow } from '../../hooks/useNow';
import { LocationNotice } from '../directions/LocationNotice';
import { RouteMap } from '../map/RouteMap';
import { MissionSummaryCard } from '../mission/MissionSummaryCard';
import { ActionBar, PageTitle, ScreenBody } from '../ui';
import { UploadsBanner } from '../uploads/UploadsBanner';
import { ActiveStepOnly } from './ActiveStepOnly';
import { StartTransferButton } from './StartTransferButton';

export function StartTransferStep({ mission }: { mission: Mission }) {
  'use memo';
  const { permission } = useLocationPermission();
  const now = useNow();

  return (
    <ScreenBody
      footer={
        <ActionBar>
          <StartTransferButton missionId={mission.id} />
        </ActionBar>
      }
    >
      <PageTitle
        title="Ready to drive"
        message={`${mission.clientOrgName} and dispatch see your position until you finish the arrival inspection.`}
      />
      {/* Starting asks for a permission that is still undetermined, so only a denial is a warning. */}
      <LocationNotice isBackgroundNeeded={permission?.background === 'denied'} />
      <View className="min-h-44 grow overflow-hidden rounded-card border border-border bg-field">
        <ActiveStepOnly>
          <RouteMap mission={mission} tracks={[]} now={now} />
        </ActiveStepOnly>
      </View>
      <MissionSummaryCard mission={mission} />
      <UploadsBanner />
    </ScreenBody>
  );
}
