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
} from '@/src/components/ui';
import { formatDate, fromCalendarDate } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { invoiceApi } from '@/src/store/api/invoiceApi';
import { LineList } from './LineList';
import { LineRow } from './LineRow';

interface UninvoicedSheetProps {
  draft: Invoice;
  lines: readonly InvoiceLine[];
  onClose: () => void;
}

function UninvoicedSheet({ draft, lines, onClose }: UninvoicedSheetProps) {
  const { showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const addInvoiceLines = useCallable('addInvoiceLines');
  const addition = useAction(async (addedLines: readonly InvoiceLine[]) => {
    await addInvoiceLines({ invoiceId: draft.id, lineIds: addedLines.map(getLineId) });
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
          <Button
            label="Add all to this draft"
            isDisabled={isOffline}
            isLoading={addition.isRunning}
            onPress={() => addition.run(lines)}
          />
        </>
      }
    >
      <LineList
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

/** Points out the driver's work that is on no invoice, up to the end of the draft's period. */
export function UninvoicedNotice({ draft }: { draft: Invoice }) {
  const isOffline = useIsOffline();
  const [isReviewing, setIsReviewing] = useState(false);
  const {
    data = [],
    isError,
    refetch,
  } = invoiceApi.useListUninvoicedLinesQuery(
    { invoiceId: draft.id, lineCount: draft.lines.length },
    { skip: isOffline, refetchOnMountOrArgChange: true },
  );
  // The live draft gains a line before this result loses it.
  const draftLineIds = new Set(draft.lines.map(getLineId));
  const lines = data.filter((line) => !draftLineIds.has(getLineId(line)));
  const [oldestLine] = lines;

  if (isError) {
    return (
      <Notice color="danger" icon="alert-circle" title="Couldn’t check for older items">
        <Button label="Check again" variant="secondary" size="small" onPress={refetch} />
      </Notice>
    );
  }
  if (!oldestLine) return null;

  const total = formatMoney(sumLineCents(lines), draft.currency);
  return (
    <Notice
      color="warning"
      icon="time"
      title={`${formatCount(lines.length, 'item')} not invoiced yet`}
      message={`${total}, going back to ${formatDate(fromCalendarDate(oldestLine.date))}.`}
    >
      <Button
        label="Review"
        variant="secondary"
        size="small"
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && (
        <UninvoicedSheet draft={draft} lines={lines} onClose={() => setIsReviewing(false)} />
      )}
    </Notice>
  );
}
