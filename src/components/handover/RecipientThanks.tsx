import { View } from 'react-native';
import { getFirstName } from '../../../domain';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { StepIntro } from '../missionRun/StepIntro';
import { ActionBar, Button, Screen } from '../ui';

export function RecipientThanks({ signerName }: { signerName: string }) {
  const closeScreen = useCloseScreen();
  return (
    <Screen
      footer={
        <ActionBar>
          <Button label="I’m the driver" variant="secondary" onPress={closeScreen} />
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
