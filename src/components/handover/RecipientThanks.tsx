import { View } from 'react-native';
import { getFirstName } from '../../../domain';
import { StepIntro } from '../missionRun/StepIntro';
import { ActionBar, Button, Screen } from '../ui';

interface RecipientThanksProps {
  signerName: string;
  onPressDriver: () => void;
}

export function RecipientThanks({ signerName, onPressDriver }: RecipientThanksProps) {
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
