import { useNavigation } from '@react-navigation/native';
import { findSignature, STEPS, type Mission, type MissionRecords } from '../../../domain';
import { setMissionStep } from '../../sync/actions';
import { useDriverAction } from '../driver/useDriverAction';
import { DriverSignatureForm } from '../handover/DriverSignatureForm';
import { SignatureList } from '../signature/SignatureList';
import { ActionBar, Button, Notice, ScreenBody } from '../ui';
import { StepIntro } from './StepIntro';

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
