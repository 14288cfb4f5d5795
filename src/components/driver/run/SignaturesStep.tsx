import { useNavigation } from '@react-navigation/native';
import { findSignature, STEPS, type Mission, type MissionRecords } from '@/domain';
import { ConditionSummary } from '@/src/components/inspection/condition/ConditionSummary';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import { SignaturePad } from '@/src/components/inspection/signature/SignaturePad';
import { SigningLayout } from '@/src/components/inspection/signature/SigningLayout';
import { ActionBar, Button, Notice, ScreenBody, Text, useDriverAction } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { setMissionStep } from '@/src/sync/actions';
import { useSignatureForm } from '../handover/useSignatureForm';
import { StepIntro } from '../Stepper';

interface DriverSignatureFormProps {
  mission: Mission;
  records: MissionRecords;
}

function DriverSignatureForm({ mission, records }: DriverSignatureFormProps) {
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

export function SignaturesStep({
  mission,
  records,
}: {
  mission: Mission;
  records: MissionRecords;
}) {
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const missionId = mission.id;
  if (!findSignature(mission, records.signatures, 'driver')) {
    return <DriverSignatureForm mission={mission} records={records} />;
  }

  const recipientSignature = findSignature(mission, records.signatures, 'recipient');
  return (
    <ScreenBody
      footer={
        <ActionBar>
          {recipientSignature ? (
            <Button
              label="Continue"
              onPress={() => runAction(setMissionStep(missionId, STEPS.complete))}
            />
          ) : (
            <Button
              label="Hand to recipient"
              onPress={() => navigation.navigate('RecipientSignature', { missionId })}
            />
          )}
        </ActionBar>
      }
    >
      {recipientSignature ? (
        <StepIntro
          icon="checkmark-done"
          color="success"
          title="Both have signed"
          message={`${recipientSignature.signerName} confirmed the delivery.`}
        />
      ) : (
        <StepIntro
          icon="create-outline"
          title="Now the recipient"
          message="You can’t complete the mission until they’ve signed. They don’t see your fee."
        />
      )}
      <SignatureList mission={mission} signatures={records.signatures} />
      {!recipientSignature && (
        <Notice
          color="accent"
          icon="information-circle"
          title="Nobody there to sign?"
          message={`Someone at ${mission.clientOrgName} can sign from their own phone. It then appears here.`}
        >
          <Button
            label="Report a problem"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('ReportProblem', { missionId })}
          />
        </Notice>
      )}
    </ScreenBody>
  );
}
