import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  EXPENSE_CATEGORY_LABELS,
  findById,
  formatMoney,
  getMissionDriverName,
  getRouteName,
  getVehicleName,
  type Mission,
  type Photo,
} from '@/domain';
import { PhotoImage } from '@/src/components/inspection/photos/PhotoImage';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import { EXPENSE_ICONS } from '@/src/components/mission/ExpenseList';
import {
  ActionBar,
  AmountField,
  Button,
  Divider,
  FieldError,
  Icon,
  ListRow,
  OfflineHint,
  PlateBadge,
  QueryBoundary,
  Screen,
  SwitchRow,
  Text,
  useAction,
} from '@/src/components/ui';
import { formatDay, fromCalendarDate } from '@/src/formatting/dates';
import { useDocument, useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useIsOffline } from '@/src/hooks/useStore';
import { queryReceiptPhoto } from '@/src/store/queries/invoiceQueries';
import { queryMission } from '@/src/store/queries/missionQueries';
import {
  queryExpense,
  queryExpenseReviews,
  queryMissionCharges,
} from '@/src/store/queries/pricingQueries';
import { AdjustSheet, RejectSheet } from './decisionSheets';
import { ReviewWarnings } from './ReviewWarnings';
import {
  findBillingInvoice,
  useExpenseDecision,
  type ExpenseDecision,
  type ReviewSubject,
} from './useExpenseDecision';

const RECEIPT_CLASS = 'min-h-32 grow overflow-hidden rounded-card bg-raised';

/** Takes the height that the rest of the screen leaves. */
function ReceiptPreview({ receipt }: { receipt: Photo | undefined }) {
  const openPhotos = usePhotoViewer();
  if (!receipt) {
    return (
      <View className={`items-center justify-center ${RECEIPT_CLASS}`}>
        <Icon name="receipt-outline" size={36} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="View receipt"
      onPress={() => openPhotos([receipt])}
      className={`active:opacity-70 ${RECEIPT_CLASS}`}
    >
      <PhotoImage photo={receipt} size="original" hasCaption />
      <View className="m-2 h-12 w-12 items-center justify-center self-end rounded-full bg-background/80">
        <Icon name="expand" color="text" />
      </View>
    </Pressable>
  );
}

function ExpenseSummary({ expense, mission }: ReviewSubject) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="display">{formatMoney(expense.amountCents, expense.currency)}</Text>
      <View className="min-w-24 flex-1 items-end">
        <View className="flex-row items-center gap-1">
          <Icon name={EXPENSE_ICONS[expense.category]} size={16} color="accent" />
          <Text variant="labelStrong">{EXPENSE_CATEGORY_LABELS[expense.category]}</Text>
        </View>
        <Text variant="caption" color="textMuted" className="text-right">
          {getMissionDriverName(mission, expense.ownerId)} ·{' '}
          {formatDay(fromCalendarDate(expense.spentAt))}
        </Text>
      </View>
    </View>
  );
}

function MissionLink({ mission }: { mission: Mission }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getRouteName(mission)}
      subtitle={`${getVehicleName(mission.vehicle)} · ${mission.reference}`}
      trailing={
        <View className="max-w-[55%] flex-row items-center gap-1">
          <View className="shrink">
            <PlateBadge vehicle={mission.vehicle} />
          </View>
          <Icon name="chevron-forward" />
        </View>
      }
      onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
    />
  );
}

function RebillFields({ clientName, decision }: { clientName: string; decision: ExpenseDecision }) {
  const { isChargeInvoiced } = decision;
  const nextInvoiceText = decision.isRebilled
    ? `Goes on ${clientName}’s next invoice`
    : 'You bear this cost';
  return (
    <View>
      <SwitchRow
        title="Rebill to client"
        subtitle={isChargeInvoiced ? `Already on an invoice to ${clientName}` : nextInvoiceText}
        isOn={decision.isRebilled}
        isDisabled={isChargeInvoiced}
        onChange={decision.setRebillChoice}
      />
      {decision.isAmountRequired && !isChargeInvoiced && (
        <AmountField
          label={`Amount to rebill in ${decision.billingCurrency}`}
          size="regular"
          hint="Enter what the receipt cost you."
          value={decision.rebilledText}
          error={decision.rebilledError}
          onChangeText={decision.setRebilledText}
        />
      )}
    </View>
  );
}

interface ReviewerProps {
  header: ReactNode;
  onDecided: () => void;
}

function ReviewContent({ subject, header, onDecided }: ReviewerProps & { subject: ReviewSubject }) {
  const { expense, mission, review } = subject;
  const isOffline = useIsOffline();
  const receiptResult = useDocument(queryReceiptPhoto(expense.receiptPhotoId));
  const decision = useExpenseDecision(subject);
  const isInvoiced = findBillingInvoice(subject) !== null;
  const [openSheet, setOpenSheet] = useState<'adjust' | 'reject' | null>(null);

  async function decide(approvedAmountCents: number, reason?: string) {
    await decision.sendDecision(approvedAmountCents, reason);
    setOpenSheet(null);
    onDecided();
  }
  const approval = useAction(async () => {
    if (!decision.validateRebilling()) return;
    // Approving an invoiced expense keeps its amount, and saves only the choice to rebill it.
    if (isInvoiced && review) await decide(review.approvedAmountCents, review.reason ?? undefined);
    else await decide(expense.amountCents);
  });
  const sheetProps = { expense, onDecide: decide, onClose: () => setOpenSheet(null) };

  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          {isOffline && <OfflineHint />}
          {decision.rebilledError && (
            <FieldError message="Enter the amount to rebill, or turn that off." />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Adjust"
              variant="secondary"
              className="grow"
              isDisabled={isOffline || isInvoiced}
              onPress={() => decision.validateRebilling() && setOpenSheet('adjust')}
            />
            <Button
              label="Reject"
              variant="danger"
              className="grow"
              isDisabled={isOffline || isInvoiced}
              onPress={() => setOpenSheet('reject')}
            />
            <Button
              label="Approve"
              icon="checkmark"
              className="grow"
              isDisabled={isOffline}
              isLoading={approval.isRunning}
              onPress={approval.run}
            />
          </View>
        </ActionBar>
      }
    >
      <View className="grow gap-2">
        <ReceiptPreview receipt={receiptResult.data} />
        <ExpenseSummary {...subject} />
        {(receiptResult.data ?? receiptResult.error) && (
          <ReviewWarnings subject={subject} receipt={receiptResult.data} />
        )}
        <View>
          <MissionLink mission={mission} />
          <Divider />
          <RebillFields clientName={mission.clientOrgName} decision={decision} />
        </View>
      </View>
      {openSheet === 'adjust' && <AdjustSheet {...sheetProps} />}
      {openSheet === 'reject' && <RejectSheet {...sheetProps} />}
    </Screen>
  );
}

/** The screen on which a dispatcher decides one expense, beside its receipt. */
export function ExpenseReviewer({ expenseId, ...props }: ReviewerProps & { expenseId: string }) {
  const expenseResult = useDocument(queryExpense(expenseId));
  const missionId = expenseResult.data?.missionId;
  const missionResult = useDocument(missionId ? queryMission(missionId) : null);
  const mission = missionResult.data;
  const result = combineResults({
    expense: expenseResult,
    mission: missionResult,
    charges: useDocuments(mission ? queryMissionCharges(mission) : null),
    reviews: useDocuments(mission ? queryExpenseReviews(mission, null) : null),
  });

  if (result.data) {
    const subject = { ...result.data, review: findById(result.data.reviews, expenseId) };
    return <ReviewContent subject={subject} {...props} />;
  }
  return (
    <Screen header={props.header}>
      <QueryBoundary result={result} subject="this expense">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
