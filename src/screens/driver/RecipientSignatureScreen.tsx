import { usePreventRemove } from '@react-navigation/native';
import { findSignature } from '../../../domain';
import { RecipientSignatureForm } from '../../components/handover/RecipientSignatureForm';
import { RecipientThanks } from '../../components/handover/RecipientThanks';
import { QueryScreen, useOverlays } from '../../components/ui';
import { useDriverMission } from '../../hooks/driver/useDriverMission';
import type { ScreenProps } from '../../navigation/Stack';

/** The recipient holds the phone, so nothing here links to a screen that shows the driver's fee. */
export function RecipientSignatureScreen({ navigation, route }: ScreenProps<'RecipientSignature'>) {
  const { confirm } = useOverlays();
  const result = useDriverMission(route.params.missionId);
  const signature =
    result.data && findSignature(result.data.mission, result.data.records.signatures, 'recipient');

  usePreventRemove(!signature, ({ data }) => {
    void confirm({
      title: 'Hand the phone back',
      message: 'The rest of the app is for the driver.',
      confirmLabel: 'I’m the driver',
      cancelLabel: 'Keep signing',
    }).then((isDriver) => {
      if (isDriver) navigation.dispatch(data.action);
    });
  });

  if (signature) return <RecipientThanks signerName={signature.signerName} />;
  return (
    <QueryScreen title="Review and sign" subject="this mission" result={result}>
      {({ mission, records }) => <RecipientSignatureForm mission={mission} records={records} />}
    </QueryScreen>
  );
}
