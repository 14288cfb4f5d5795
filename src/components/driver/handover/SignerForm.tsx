import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { STEPS, type ConditionStatement, type Mission } from '@/domain';
import { SIGNER_FIELDS } from '@/src/components/inspection/signature/signerFields';
import { SigningPages, type SignerRole } from '@/src/components/inspection/signature/SigningPages';
import {
  Button,
  FieldError,
  InlineLabelField,
  INVALID_FORM_MESSAGE,
  useDriverAction,
} from '@/src/components/ui';
import { setMissionStep } from '@/src/sync/actions';
import { useSignatureForm } from './useSignatureForm';

const SUBMIT_LABELS: Record<SignerRole, string> = {
  releaser: 'Confirm handover',
  recipient: 'Confirm delivery',
};

interface SignerFormProps {
  mission: Mission;
  statement: ConditionStatement;
  role: SignerRole;
  onSigned: (signerName: string) => void;
}

/** The signing pages on the driver's phone, where every input is saved as a draft. */
export function SignerForm({ mission, statement, role, onSigned }: SignerFormProps) {
  const runAction = useDriverAction();
  const { draft, getError, padProps, submitForm } = useSignatureForm(mission.id, role);
  const nameFieldRef = useRef<TextInput>(null);
  const { signerName } = draft.values;

  /** The name field can be scrolled out of the viewport, and the keyboard covers the pad. */
  function revealFirstError() {
    if (signerName.trim() === '') nameFieldRef.current?.focus();
    else Keyboard.dismiss();
  }

  function confirmHandover() {
    if (!submitForm()) return revealFirstError();
    if (role === 'recipient') runAction(setMissionStep(mission.id, STEPS.complete));
    onSigned(signerName);
  }

  // Autofill is off because it would offer the driver's own name and address.
  function getFieldProps(name: keyof typeof SIGNER_FIELDS) {
    return {
      ...SIGNER_FIELDS[name],
      autoComplete: 'off',
      enterKeyHint: 'done',
      value: draft.values[name],
      error: getError(name),
      onChangeText: (text: string) => draft.setValues({ [name]: text }),
    } as const;
  }

  return (
    <SigningPages
      mission={mission}
      statement={statement}
      role={role}
      pad={{ ...padProps, signerName }}
      submitButton={
        <>
          {getError('signerEmail') && <FieldError message={INVALID_FORM_MESSAGE} />}
          <Button label={SUBMIT_LABELS[role]} onPress={confirmHandover} />
        </>
      }
    >
      <InlineLabelField ref={nameFieldRef} {...getFieldProps('signerName')} />
      <InlineLabelField {...getFieldProps('signerEmail')} />
      <InlineLabelField {...getFieldProps('remarks')} />
    </SigningPages>
  );
}
