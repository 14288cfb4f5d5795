import { useState } from 'react';
import {
  formatCount,
  formatMoney,
  getLineId,
  sumLineCents,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import {
  BottomSheet,
  Button,
  Icon,
  Notice,
  OfflineHint,
  useAction,
  useOverlays,
  useRevisionGuard,
} from '@/src/components/ui';
import { formatDate, fromCalendarDate } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { invoiceApi } from '@/src/store/api/invoiceApi';
import { describeDraft } from '../invoiceHooks';
import { LineList } from './LineList';
import { LineRow } from './LineRow';

interface UninvoicedSheetProps {
  draft: Invoice;
  lines: readonly InvoiceLine[];
  /** The expenses without a receipt, which a dispatcher must allow one by one. */
  heldLineIds: readonly string[];
  onClose: () => void;
}

function UninvoicedSheet({ draft, lines, heldLineIds, onClose }: UninvoicedSheetProps) {
  const { confirm, showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const { sendCommand } = useRevisionGuard(draft, describeDraft, { shouldFollowChanges: true });
  const addInvoiceLines = useCallable('addInvoiceLines');
  const isHeld = (line: InvoiceLine) => heldLineIds.includes(getLineId(line));
  const readyLines = lines.filter((line) => !isHeld(line));

  const addition = useAction(async (addedLines: readonly InvoiceLine[]) => {
    const isAllowed =
      !addedLines.some(isHeld) ||
      (await confirm({
        title: 'Pay this without a receipt?',
        message: 'Its photo never arrived. The invoice will say so.',
        confirmLabel: 'Allow',
      }));
    if (!isAllowed) return;
    const lineIds = addedLines.map(getLineId);
    await sendCommand((command) => addInvoiceLines({ invoiceId: draft.id, lineIds, ...command }));
    if (addedLines.length === lines.length) onClose();
    showSuccess(`${formatCount(addedLines.length, 'line')} added`);
  });

  return (
    <BottomSheet
      title="Not invoiced yet"
      subtitle="Tap an item to add it to this draft."
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {isOffline && <OfflineHint />}
          {readyLines.length > 0 && (
            <Button
              label={
                lines.some(isHeld)
                  ? `Add ${readyLines.length} of ${lines.length} items`
                  : 'Add all to this draft'
              }
              isDisabled={isOffline}
              isLoading={addition.isRunning}
              onPress={() => addition.run(readyLines)}
            />
          )}
        </>
      }
    >
      <LineList
        invoice={draft}
        lines={lines}
        renderLine={(line) => (
          <LineRow
            invoice={draft}
            line={line}
            actionIcon={<Icon name="add-circle" size={28} color="accent" />}
            onPress={() => addition.run([line])}
          />
        )}
      />
    </BottomSheet>
  );
}

/** Points out the counterparty's items that are on no invoice, up to the end of the draft's period. */
export function UninvoicedNotice({ draft }: { draft: Invoice }) {
  const isOffline = useIsOffline();
  const [isReviewing, setIsReviewing] = useState(false);
  const { data, isError, refetch } = invoiceApi.useListUninvoicedLinesQuery(
    { invoiceId: draft.id, revision: draft.revision },
    { skip: isOffline, refetchOnMountOrArgChange: true },
  );

  if (isError) {
    return (
      <Notice color="danger" icon="alert-circle" title="Couldn’t check for older items">
        <Button label="Check again" variant="secondary" size="small" onPress={refetch} />
      </Notice>
    );
  }
  if (!data) return null;

  // The live draft gains a line before this result loses it.
  const draftLineIds = new Set(draft.lines.map(getLineId));
  const lines = data.lines.filter((line) => !draftLineIds.has(getLineId(line)));
  const [oldestLine] = lines;
  if (!oldestLine) return null;

  const total = formatMoney(sumLineCents(lines), draft.currency);
  const oldestDate = formatDate(fromCalendarDate(oldestLine.date));
  const heldCount = data.heldLineIds.length;
  const heldText =
    heldCount > 0 ? `\n${formatCount(heldCount, 'expense has', 'expenses have')} no receipt.` : '';
  return (
    <Notice
      color="warning"
      icon="time"
      title={`${data.isTruncated ? 'More than ' : ''}${formatCount(lines.length, 'item')} not invoiced yet`}
      message={`${total}, going back to ${oldestDate}.${heldText}`}
    >
      <Button
        label="Review"
        variant="secondary"
        size="small"
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && (
        <UninvoicedSheet
          draft={draft}
          lines={lines}
          heldLineIds={data.heldLineIds}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Notice>
  );
}
