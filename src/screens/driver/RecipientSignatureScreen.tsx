import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { View } from 'react-native';
import { findSignature, getFirstName } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { RecipientSignatureForm } from '@/src/components/driver/handover/RecipientSignatureForm';
import { StepIntro } from '@/src/components/driver/Stepper';
import { ActionBar, Button, Screen, useOverlays } from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

const DRIVER_CONFIRMATION = {
  title: 'Hand the phone back',
  message: 'The rest of the app is for the driver.',
  confirmLabel: 'I’m the driver',
  cancelLabel: 'Stay here',
};

interface RecipientThanksProps {
  signerName: string;
  onPressDriver: () => void;
}

function RecipientThanks({ signerName, onPressDriver }: RecipientThanksProps) {
  return (
    <Screen
      footer={
        <ActionBar>
          <Button label="I’m the driver" variant="secondary" onPress={onPressDriver} />
        </ActionBar>
      }
    >
      <View className="grow justify-center">
        <StepIntro
          icon="checkmark-circle"
          color="success"
          title={`Thank you, ${getFirstName(signerName)}`}
          message="The delivery is confirmed. Please hand the phone back to the driver."
        />
      </View>
    </Screen>
  );
}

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
