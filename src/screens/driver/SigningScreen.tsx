import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getDriverStatement, getFirstName } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { SignerForm } from '@/src/components/driver/handover/SignerForm';
import { StepIntro } from '@/src/components/driver/Stepper';
import { ActionBar, Button, Screen, useOverlays } from '@/src/components/ui';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import { selectDriverId } from '@/src/sync/outbox/outboxSelectors';

const DRIVER_CONFIRMATION = {
  title: 'Hand the phone back',
  message: 'The rest of the app is for the driver.',
  confirmLabel: 'I’m the driver',
  cancelLabel: 'Stay here',
};

interface SignerThanksProps {
  signerName: string;
  onPressDriver: () => void;
}

function SignerThanks({ signerName, onPressDriver }: SignerThanksProps) {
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
          message="Your signature is saved. Please hand the phone back to the driver."
        />
      </View>
    </Screen>
  );
}

/** The signer holds the phone, so nothing here links to a screen that shows the driver's fee. */
export function SigningScreen({ navigation, route }: ScreenProps<'Signing'>) {
  const { missionId, role } = route.params;
  const userId = useAppSelector(selectDriverId);
  // Not read from the records, where a remote signature can arrive while the signer is typing.
  const [signerName, setSignerName] = useState<string | null>(null);
  const { confirm } = useOverlays();

  /** Only the driver's own button dispatches `POP_TO`. Both back buttons dispatch `GO_BACK`. */
  async function leaveIfDriver(action: NavigationAction) {
    const isDriver = action.type === 'POP_TO' || (await confirm(DRIVER_CONFIRMATION));
    if (isDriver) navigation.dispatch(action);
  }
  usePreventRemove(true, ({ data }) => void leaveIfDriver(data.action));

  if (signerName !== null) {
    return (
      <SignerThanks
        signerName={signerName}
        onPressDriver={() => navigation.popTo('MissionRun', { missionId })}
      />
    );
  }
  return (
    <DriverMissionBoundary missionId={missionId} title="Check the car">
      {({ mission, records }) => (
        <SignerForm
          mission={mission}
          statement={getDriverStatement(mission, records, userId, role)}
          role={role}
          onSigned={setSignerName}
        />
      )}
    </DriverMissionBoundary>
  );
}
