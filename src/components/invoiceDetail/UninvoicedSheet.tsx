import { formatCount, getLineId, type Invoice, type InvoiceLine } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useIsOffline } from '../../hooks/useIsOffline';
import { BottomSheet, Button, Icon, OfflineHint, useAction, useOverlays } from '../ui';
import { LineList } from './LineList';
import { LineRow } from './LineRow';

interface UninvoicedSheetProps {
  draft: Invoice;
  lines: readonly InvoiceLine[];
  onClose: () => void;
}

export function UninvoicedSheet({ draft, lines, onClose }: UninvoicedSheetProps) {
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
