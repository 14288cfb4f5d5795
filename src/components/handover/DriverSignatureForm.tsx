import type { Mission, MissionRecords } from '../../../domain';
import { useActiveRole } from '../../hooks/useSession';
import { ConditionSummary } from '../inspection/ConditionSummary';
import { SignaturePad } from '../signature/SignaturePad';
import { SigningLayout } from '../signature/SigningLayout';
import { ActionBar, Button, ScreenBody, Text } from '../ui';
import { useSignatureForm } from './useSignatureForm';

interface DriverSignatureFormProps {
  mission: Mission;
  records: MissionRecords;
}

export function DriverSignatureForm({ mission, records }: DriverSignatureFormProps) {
  const { membership } = useActiveRole();
  const form = useSignatureForm(mission.id, 'driver', membership.fullName);

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <ActionBar>
          <Button label="Save my signature" onPress={form.submitForm} />
        </ActionBar>
      }
    >
      <SigningLayout pad={<SignaturePad {...form.padProps} />}>
        <Text variant="title" role="heading">
          You sign first
        </Text>
        <Text variant="label" color="textSecondary" className="-mt-2">
          You confirm that you delivered the vehicle in this condition.
        </Text>
        <ConditionSummary mission={mission} records={records} />
      </SigningLayout>
    </ScreenBody>
  );
}
