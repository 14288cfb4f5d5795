import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  createOptionalPriceTextSchema,
  CUSTODY_ACTION_LABELS,
  formatMoney,
  getEndedAssignmentId,
  getErrorMessage,
  getFirstName,
  getRestoredStatus,
  getRestoreRefusal,
  isCurrentAssignment,
  listRequestChanges,
  undoConflictingEdits,
  type CustodyReport,
  type EndedAssignment,
  type Mission,
} from '@/domain';
import { ChangeList } from '@/src/components/mission/ChangeList';
import {
  AmountField,
  Card,
  FieldError,
  FormSheet,
  FormTextField,
  Notice,
  RadioCard,
  Text,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { describeChanges } from '@/src/formatting/requestChanges';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';

const SUBMIT_LABELS = { accept: 'Accept the work', keep: 'Keep the change' };

function createSettlementSchema(currency: string) {
  return z.object({
    decision: z
      .enum(['accept', 'keep'])
      .nullable()
      .pipe(z.enum(['accept', 'keep'], 'Choose one.')),
    amountCents: createOptionalPriceTextSchema(currency),
  });
}

function describeAcceptance(mission: Mission, report: CustodyReport): string {
  if (mission.status === 'cancelled') return 'The cancellation is undone.';
  const isReplacing = mission.driverId !== null && mission.driverId !== report.driverId;
  return isReplacing
    ? `${mission.driverName} is taken off the transfer.`
    : 'They carry on with the transfer.';
}

interface SettleCustodySheetProps extends MissionDetail {
  report: CustodyReport;
  endedAssignments: readonly EndedAssignment[];
  onClose: () => void;
}

export function SettleCustodySheet({
  mission,
  records,
  report,
  endedAssignments,
  onClose,
}: SettleCustodySheetProps) {
  const { showSuccess } = useOverlays();
  const settleCustody = useCallable('settleCustody');
  const createAttempt = useEventAttempts();
  const { assignmentId, driverName } = report;
  const form = useAppForm({
    schema: createSettlementSchema(mission.currency),
    defaultValues: { decision: null, amountCents: '' },
    onSubmit: async (values) => {
      await settleCustody({ ...createAttempt(), ...values, missionId: mission.id, assignmentId });
      onClose();
      showSuccess(values.decision === 'accept' ? 'Work accepted' : 'Change kept');
    },
  });
  const decision = useWatch({ control: form.control, name: 'decision' });

  /** The amount means something else for each decision, so it does not carry over. */
  function selectDecision(nextDecision: keyof typeof SUBMIT_LABELS) {
    if (nextDecision !== decision) form.resetField('amountCents');
    form.setValue('decision', nextDecision, { shouldValidate: true });
  }

  const isCurrent = isCurrentAssignment(mission, report);
  const endedAssignmentId = getEndedAssignmentId(mission.id, assignmentId);
  const endedAssignment = isCurrent
    ? undefined
    : endedAssignments.find(({ id }) => id === endedAssignmentId);
  const refusal = getRestoreRefusal(mission, report, endedAssignment);
  const status = getRestoredStatus(mission, report, endedAssignment);
  const undoneChanges = listRequestChanges(
    mission,
    undoConflictingEdits(mission, records.events, report, status),
  );
  const feeText =
    endedAssignment && formatMoney(endedAssignment.fee.priceCents, endedAssignment.fee.currency);
  const isFeeMissing = !endedAssignment && !isCurrent;

  return (
    <FormSheet
      form={form}
      title="Who has the car?"
      subtitle={`${driverName} ${CUSTODY_ACTION_LABELS[report.action]}`}
      submitLabel={decision ? SUBMIT_LABELS[decision] : 'Confirm'}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="decision"
        render={({ field, fieldState }) => (
          <View role="radiogroup" aria-label="Decision" className="gap-2">
            {refusal ? (
              <Notice
                color="warning"
                icon="lock-closed"
                title="Their work can’t be accepted"
                message={getErrorMessage(refusal)}
              />
            ) : (
              <RadioCard
                title="Accept this driver’s work"
                subtitle={`${describeAcceptance(mission, report)}${feeText ? ` The fee stays ${feeText}.` : ''}`}
                isSelected={field.value === 'accept'}
                onPress={() => selectDecision('accept')}
              />
            )}
            <RadioCard
              title="Keep the change"
              subtitle={`${getFirstName(driverName)}’s part ends. Their photos, signatures and expenses are kept.`}
              isSelected={field.value === 'keep'}
              onPress={() => selectDecision('keep')}
            />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
      {decision === 'accept' && undoneChanges.length > 0 && (
        <Card>
          <Text variant="labelStrong">The request goes back to what they saw</Text>
          <ChangeList changes={describeChanges(mission, undoneChanges)} />
        </Card>
      )}
      {(decision === 'keep' || (decision === 'accept' && isFeeMissing)) && (
        <FormTextField
          form={form}
          name="amountCents"
          label={decision === 'keep' ? 'Pay for their part (optional)' : 'Agreed fee'}
          hint={feeText && `The agreed fee was ${feeText}.`}
          icon="wallet-outline"
          trailing={
            <Text variant="labelStrong" color="textMuted">
              {mission.currency}
            </Text>
          }
          Field={AmountField}
        />
      )}
    </FormSheet>
  );
}
