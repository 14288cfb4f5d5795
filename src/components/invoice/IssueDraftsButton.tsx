import { useState } from 'react';
import {
  formatCount,
  formatMoney,
  getCounterparty,
  getErrorMessage,
  isClientAddressMissing,
  sumByCurrency,
  toAppErrorData,
  type Invoice,
} from '@/domain';
import { Button, Notice, OfflineHint, useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';

/** The notice shares the action bar with the button. The list above shows every remaining draft. */
const MAX_SHOWN_FAILURE_COUNT = 2;

const CONSEQUENCES = {
  driver: 'Each gets the next number, and its driver can see it.',
  client: 'Each gets the next number, and is emailed to its client.',
};

function formatTotals(drafts: readonly Invoice[]): string {
  const amounts = drafts.map(({ totalCents, currency }) => ({ amountCents: totalCents, currency }));
  return sumByCurrency(amounts)
    .map(({ amountCents, currency }) => formatMoney(amountCents, currency))
    .join(' and ');
}

function describeMissingAddresses(drafts: readonly Invoice[]): string {
  const names = new Set(
    drafts.filter(isClientAddressMissing).map((draft) => getCounterparty(draft).name),
  );
  if (names.size === 0) return '';
  const subject = names.size === 1 ? `${[...names].join()} has` : `${names.size} clients have`;
  return `\n\n${subject} no billing address.`;
}

function describeFailure(draft: Invoice, error: unknown): string {
  const { code } = toAppErrorData(error);
  const reason =
    code === 'revision_conflict' ? 'It changed after you confirmed.' : getErrorMessage(code);
  return `${getCounterparty(draft).name}: ${reason}`;
}

interface IssueDraftsButtonProps {
  kind: Invoice['kind'];
  drafts: readonly Invoice[];
  /** True if more drafts exist than are listed. */
  isTruncated: boolean;
  onIssued: () => void;
}

/** Issues the listed drafts as they were when confirmed. One that is refused stays a draft. */
export function IssueDraftsButton({ kind, drafts, isTruncated, onIssued }: IssueDraftsButtonProps) {
  const { confirm, showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const issueInvoice = useCallable('issueInvoice');
  const [progressText, setProgressText] = useState<string | null>(null);
  const [failures, setFailures] = useState<string[]>([]);
  const countText = formatCount(drafts.length, 'invoice');

  const issuance = useAction(async () => {
    const remainder = isTruncated ? ' More drafts are waiting after these.' : '';
    const isConfirmed = await confirm({
      title: `Issue ${countText} for ${formatTotals(drafts)}?`,
      message: `${CONSEQUENCES[kind]} After that, only a credit note can correct it.${remainder}${describeMissingAddresses(drafts)}`,
      confirmLabel: 'Issue',
    });
    if (!isConfirmed) return;

    // One after another, because every invoice takes its number from the same counter.
    const newFailures: string[] = [];
    for (const [index, draft] of drafts.entries()) {
      setProgressText(`Issuing ${index + 1} of ${drafts.length}`);
      try {
        await issueInvoice({ invoiceId: draft.id, expectedRevision: draft.revision });
      } catch (error) {
        newFailures.push(describeFailure(draft, error));
        // Without a connection, each remaining draft would wait for its own timeout.
        if (toAppErrorData(error).isRetryable) break;
      }
    }
    setProgressText(null);
    setFailures(newFailures);
    if (newFailures.length > 0) return;
    showSuccess(`${countText} issued`);
    if (!isTruncated) onIssued();
  });

  return (
    <>
      {failures.length > 0 && !issuance.isRunning && (
        <Notice
          color="danger"
          icon="alert-circle"
          title="Not every draft was issued"
          message={failures.slice(0, MAX_SHOWN_FAILURE_COUNT).join('\n')}
        />
      )}
      {isOffline && <OfflineHint />}
      <Button
        label={progressText ?? `Issue ${countText}`}
        icon="paper-plane-outline"
        isDisabled={isOffline || drafts.length === 0}
        isLoading={progressText !== null}
        onPress={issuance.run}
      />
    </>
  );
}
