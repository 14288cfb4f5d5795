import { useState } from 'react';
import { View } from 'react-native';
import { getLineId, type Invoice, type InvoiceLine } from '@/domain';
import { Button, OfflineHint, useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { CorrectPriceSheet } from './CorrectPriceSheet';
import { ManualLineSheet } from './ManualLineSheet';

function describeRemoval(line: InvoiceLine, { kind }: Invoice): string {
  if (line.kind === 'manual') return 'You can add it again later.';
  if (line.kind === 'expense' && kind === 'driver') {
    return 'It comes back on the next invoice, unless you reject it in Review expenses.';
  }
  return 'It stays uninvoiced, and you can put it on another invoice.';
}

interface DraftLineActionsProps {
  draft: Invoice;
  line: InvoiceLine;
  onEdited: () => void;
}

export function DraftLineActions({ draft, line, onEdited }: DraftLineActionsProps) {
  const { confirm, showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const removeInvoiceLine = useCallable('removeInvoiceLine');
  const removal = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove this line?',
      message: describeRemoval(line, draft),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { id: invoiceId, revision: expectedRevision } = draft;
    await removeInvoiceLine({ invoiceId, lineId: getLineId(line), expectedRevision });
    onEdited();
    showSuccess('Line removed');
  });
  const sheetProps = { draft, onSaved: onEdited, onClose: () => setIsEditing(false) };

  return (
    <View className="gap-2">
      {isOffline && <OfflineHint />}
      {line.kind !== 'expense' && (
        <Button
          label={line.kind === 'fee' ? 'Correct price' : 'Edit line'}
          icon="pricetag-outline"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => setIsEditing(true)}
        />
      )}
      <Button
        label="Remove from invoice"
        icon="remove-circle-outline"
        variant="danger"
        isDisabled={isOffline}
        isLoading={removal.isRunning}
        onPress={removal.run}
      />
      {isEditing && line.kind === 'fee' && <CorrectPriceSheet line={line} {...sheetProps} />}
      {isEditing && line.kind === 'manual' && <ManualLineSheet line={line} {...sheetProps} />}
    </View>
  );
}
