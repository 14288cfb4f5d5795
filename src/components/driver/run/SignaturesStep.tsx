import { useNavigation } from '@react-navigation/native';
import {
  findSignature,
  getConditionStatement,
  getSigningSentence,
  STEPS,
  type Mission,
  type MissionRecords,
} from '@/domain';
import { ConditionReview } from '@/src/components/inspection/condition/ConditionReview';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import { SigningLayout } from '@/src/components/inspection/signature/SigningLayout';
import { ActionBar, Button, Notice, ScreenBody, useDriverAction } from '@/src/components/ui';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { useActiveRole } from '@/src/hooks/useSession';
import { setMissionStep } from '@/src/sync/actions';
import { getSignatureDraftKey, useSignatureForm } from '../handover/useSignatureForm';
import { StepIntro } from '../Stepper';

interface SignaturesStepProps {
  mission: Mission;
  records: MissionRecords;
}

function DriverSignatureForm({ mission, records }: SignaturesStepProps) {
  const { membership } = useActiveRole();
  const form = useSignatureForm(mission.id, 'driver', membership.fullName);
  const openPhotos = usePhotoViewer();
  const statement = getConditionStatement(mission, records, 'arrival');

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <ActionBar>
          <Button label="Save my signature" onPress={form.submitForm} />
        </ActionBar>
      }
    >
      <SigningLayout
        sentence={getSigningSentence(mission, statement, 'driver')}
        pad={{ ...form.padProps, signerName: membership.fullName }}
      >
        <ConditionReview mission={mission} statement={statement} onOpenPhotos={openPhotos} />
      </SigningLayout>
    </ScreenBody>
  );
}

export function SignaturesStep({ mission, records }: SignaturesStepProps) {
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const missionId = mission.id;
  const hasRecipientDraft = useHasDraft(getSignatureDraftKey(missionId, 'recipient'));
  if (!findSignature(mission, records.signatures, 'driver')) {
    return <DriverSignatureForm mission={mission} records={records} />;
  }

  const recipientSignature = findSignature(mission, records.signatures, 'recipient');
  const isSignedOnPhone = records.signatures.some(
    ({ role, ownerId }) => role === 'recipient' && ownerId === mission.driverId,
  );

  function openSigning() {
    navigation.navigate('Signing', { missionId, role: 'recipient' });
  }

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
            <Button label="Hand to recipient" onPress={openSigning} />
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
      {recipientSignature && !isSignedOnPhone && (
        <Notice
          color={hasRecipientDraft ? 'warning' : 'accent'}
          icon="create-outline"
          title={
            hasRecipientDraft ? 'The recipient hasn’t finished signing' : 'Is someone with you?'
          }
          message="They can sign too. Every signature is kept, with its remarks."
        >
          <Button
            label="Hand to recipient"
            variant="secondary"
            size="small"
            onPress={openSigning}
          />
        </Notice>
      )}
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
