import { Controller } from 'react-hook-form';
import { getRouteName, signatureFormSchema } from '@/domain';
import { ConditionSummary } from '@/src/components/inspection/condition/ConditionSummary';
import { SignaturePad } from '@/src/components/inspection/signature/SignaturePad';
import { SigningLayout } from '@/src/components/inspection/signature/SigningLayout';
import {
  FormScreen,
  FormTextField,
  InlineLabelField,
  QueryScreen,
  Text,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useMissionDetail } from '@/src/hooks/useMissionDetail';
import { useStableId } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';

export function SignDeliveryScreen({ route }: ScreenProps<'SignDelivery'>) {
  const { missionId } = route.params;
  const result = useMissionDetail(missionId);
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const signDelivery = useCallable('signDelivery');
  const eventId = useStableId();
  const form = useAppForm({
    schema: signatureFormSchema,
    defaultValues: { signerName: '', remarks: '', strokesSvg: '' },
    onSubmit: async (signature) => {
      await signDelivery({ missionId, eventId, ...signature });
      closeScreen();
      showSuccess('Delivery signed');
    },
  });

  const pad = (
    <Controller
      control={form.control}
      name="strokesSvg"
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <SignaturePad value={value} onChange={onChange} error={error?.message} />
      )}
    />
  );

  return (
    <QueryScreen title="Review and sign" subject="this delivery" result={result}>
      {({ mission, records }) => (
        <FormScreen
          title="Review and sign"
          subtitle={getRouteName(mission)}
          form={form}
          submitLabel="Confirm delivery"
          isScrollable={false}
        >
          <SigningLayout pad={pad}>
            <ConditionSummary mission={mission} records={records} />
            <FormTextField
              form={form}
              name="signerName"
              nextName="remarks"
              label="Your full name"
              Field={InlineLabelField}
              icon="person-outline"
              autoComplete="name"
              autoCorrect={false}
              autoCapitalize="words"
            />
            <FormTextField
              form={form}
              name="remarks"
              label="Remarks"
              placeholder="Optional"
              Field={InlineLabelField}
              icon="chatbox-outline"
              enterKeyHint="done"
            />
            <Text variant="caption" color="textMuted" className="px-1">
              By signing, you accept the vehicle in this condition for {mission.clientOrgName}.
            </Text>
          </SigningLayout>
        </FormScreen>
      )}
    </QueryScreen>
  );
}
