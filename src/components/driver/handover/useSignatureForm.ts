import { signatureFormSchema, type SignatureRole } from '@/domain';
import { useDriverAction } from '@/src/components/ui';
import { useDraft } from '@/src/hooks/driver/useDraft';
import { useDraftValidation } from '@/src/hooks/driver/useDraftValidation';
import { useServices } from '@/src/hooks/useServices';
import { saveSignature } from '@/src/sync/actions';
import type { DraftKey } from '@/src/sync/outbox/draft';

export function getSignatureDraftKey(missionId: string, role: SignatureRole): DraftKey {
  return { missionId, name: `signature/${role}` };
}

export function useSignatureForm(missionId: string, role: SignatureRole, signerName = '') {
  const { haptics } = useServices();
  const runAction = useDriverAction();
  const draft = useDraft(getSignatureDraftKey(missionId, role), {
    signerName,
    signerEmail: '',
    strokesSvg: '',
    remarks: '',
  });
  const { validate, getError } = useDraftValidation(signatureFormSchema, draft.values);

  /** Returns whether the signature was saved. */
  function submitForm(): boolean {
    const values = validate();
    if (!values || !runAction(saveSignature(missionId, { ...values, role }))) return false;
    draft.discard();
    haptics.playFeedback('success');
    return true;
  }

  const padProps = {
    value: draft.values.strokesSvg,
    error: getError('strokesSvg'),
    onChange: (strokesSvg: string) => draft.setValues({ strokesSvg }),
  };
  return { draft, getError, padProps, submitForm };
}
