import { useRef } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  STEPS,
  type Mission,
  type MissionRecords,
} from '@/domain';
import { ConditionSummary } from '@/src/components/inspection/condition/ConditionSummary';
import { SignaturePad } from '@/src/components/inspection/signature/SignaturePad';
import { SigningLayout } from '@/src/components/inspection/signature/SigningLayout';
import {
  ActionBar,
  Button,
  InlineLabelField,
  NavHeader,
  SaveIndicator,
  Screen,
  Text,
  useDriverAction,
} from '@/src/components/ui';
import { setMissionStep } from '@/src/sync/actions';
import { formatStepCount, Stepper } from '../Stepper';
import { useSignatureForm } from './useSignatureForm';

interface RecipientSignatureFormProps {
  mission: Mission;
  records: MissionRecords;
}

export function RecipientSignatureForm({ mission, records }: RecipientSignatureFormProps) {
  const runAction = useDriverAction();
  const { draft, getError, padProps, submitForm } = useSignatureForm(mission.id, 'recipient');
  const nameFieldRef = useRef<TextInput>(null);

  /** The name field can be scrolled out of view, and the keyboard covers the pad. */
  function revealFirstError() {
    if (draft.values.signerName.trim() === '') nameFieldRef.current?.focus();
    else Keyboard.dismiss();
  }

  function confirmDelivery() {
    if (submitForm()) runAction(setMissionStep(mission.id, STEPS.complete));
    else revealFirstError();
  }

  return (
    <Screen
      header={
        <>
          <NavHeader
            title="Review and sign"
            subtitle={`${formatStepCount(STEPS.signatures)} · Recipient`}
            trailing={<SaveIndicator />}
          />
          <View className="px-4 pb-2">
            <Stepper currentStep={STEPS.signatures} />
          </View>
        </>
      }
      isScrollable={false}
      footer={
        <ActionBar>
          <Button label="Confirm delivery" onPress={confirmDelivery} />
        </ActionBar>
      }
    >
      <SigningLayout pad={<SignaturePad {...padProps} />}>
        <ConditionSummary mission={mission} records={records} />
        <InlineLabelField
          ref={nameFieldRef}
          label="Your full name"
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={draft.values.signerName}
          error={getError('signerName')}
          onChangeText={(signerName) => draft.setValues({ signerName })}
        />
        <InlineLabelField
          label="Remarks"
          placeholder="Optional"
          icon="chatbox-outline"
          enterKeyHint="done"
          maxLength={MAX_NOTE_LENGTH}
          value={draft.values.remarks}
          onChangeText={(remarks) => draft.setValues({ remarks })}
        />
        <Text variant="caption" color="textMuted" className="px-1">
          By signing, you confirm you received the vehicle in the condition shown above.
        </Text>
      </SigningLayout>
    </Screen>
  );
}
