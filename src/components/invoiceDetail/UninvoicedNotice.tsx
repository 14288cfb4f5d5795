import { useState } from 'react';
import { formatCount, formatMoney, getLineId, sumLineCents, type Invoice } from '../../../domain';
import { formatDate, fromCalendarDate } from '../../formatting/dates';
import { useIsOffline } from '../../hooks/useIsOffline';
import { invoiceApi } from '../../store/api/invoiceApi';
import { Button, Notice } from '../ui';
import { UninvoicedSheet } from './UninvoicedSheet';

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
