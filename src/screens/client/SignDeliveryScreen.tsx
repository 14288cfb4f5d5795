import { useController } from 'react-hook-form';
import { getConditionStatement, signatureFormSchema, toSignedStatement } from '@/domain';
import { SIGNER_FIELDS } from '@/src/components/inspection/signature/signerFields';
import { SigningPages } from '@/src/components/inspection/signature/SigningPages';
import {
  FormTextField,
  InlineLabelField,
  QueryScreen,
  SubmitButton,
  useAppForm,
  useLeavePrompt,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';
import { useMissionDetail, type MissionDetail } from '@/src/hooks/useMissionDetail';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';

function RemoteSigningForm({ mission, records }: MissionDetail) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const { membership } = useActiveRole();
  const signDelivery = useCallable('signDelivery');
  const createAttempt = useEventAttempts();
  const statement = getConditionStatement(mission, records, 'arrival');
  const form = useAppForm({
    schema: signatureFormSchema,
    defaultValues: {
      signerName: membership.fullName,
      signerEmail: '',
      remarks: '',
      strokesSvg: '',
    },
    onSubmit: async (signature) => {
      await signDelivery({
        ...signature,
        missionId: mission.id,
        ...createAttempt(),
        expectedLines: toSignedStatement(mission, statement, 'recipient').lines,
      });
      closeScreen();
      showSuccess('Delivery signed');
    },
  });
  useLeavePrompt(form);
  const { field, fieldState } = useController({ control: form.control, name: 'strokesSvg' });

  function getFieldProps(name: keyof typeof SIGNER_FIELDS) {
    return { ...SIGNER_FIELDS[name], form, name, Field: InlineLabelField };
  }

  return (
    <SigningPages
      mission={mission}
      statement={statement}
      role="recipient"
      pad={{ value: field.value, onChange: field.onChange, error: fieldState.error?.message }}
      submitButton={<SubmitButton form={form} submitLabel="Confirm delivery" />}
    >
      <FormTextField {...getFieldProps('signerName')} nextName="signerEmail" autoComplete="name" />
      <FormTextField {...getFieldProps('signerEmail')} nextName="remarks" autoComplete="email" />
      <FormTextField {...getFieldProps('remarks')} enterKeyHint="done" />
    </SigningPages>
  );
}

export function SignDeliveryScreen({ route }: ScreenProps<'SignDelivery'>) {
  const result = useMissionDetail(route.params.missionId);
  return (
    <QueryScreen title="Check the car" subject="this delivery" result={result}>
      {(detail) => <RemoteSigningForm {...detail} />}
    </QueryScreen>
  );
}
