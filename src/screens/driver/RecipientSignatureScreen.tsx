import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { findSignature } from '../../../domain';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { RecipientSignatureForm } from '../../components/handover/RecipientSignatureForm';
import { RecipientThanks } from '../../components/handover/RecipientThanks';
import { useOverlays } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';

const DRIVER_CONFIRMATION = {
  title: 'Hand the phone back',
  message: 'The rest of the app is for the driver.',
  confirmLabel: 'I’m the driver',
  cancelLabel: 'Stay here',
};

/** The recipient holds the phone, so nothing here links to a screen that shows the driver's fee. */
export function RecipientSignatureScreen({ navigation, route }: ScreenProps<'RecipientSignature'>) {
  const { missionId } = route.params;
  const { confirm } = useOverlays();

  /** Only the driver's own button dispatches `POP_TO`. Both back buttons dispatch `GO_BACK`. */
  async function leaveIfDriver(action: NavigationAction) {
    const isDriver = action.type === 'POP_TO' || (await confirm(DRIVER_CONFIRMATION));
    if (isDriver) navigation.dispatch(action);
  }
  usePreventRemove(true, ({ data }) => void leaveIfDriver(data.action));

  return (
    <DriverMissionBoundary missionId={missionId} title="Review and sign">
      {({ mission, records }) => {
        const signature = findSignature(mission, records.signatures, 'recipient');
        if (!signature) return <RecipientSignatureForm mission={mission} records={records} />;
        return (
          <RecipientThanks
            signerName={signature.signerName}
            onPressDriver={() => navigation.popTo('MissionRun', { missionId })}
          />
        );
      }}
    </DriverMissionBoundary>
  );
}
