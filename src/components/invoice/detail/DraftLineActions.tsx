import { useState } from 'react';
import { View } from 'react-native';
import { getLineId, type Invoice, type InvoiceLine } from '@/domain';
import { Button, OfflineHint, useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { CorrectPriceSheet } from './CorrectPriceSheet';

interface DraftLineActionsProps {
  draft: Invoice;
  line: InvoiceLine;
  onEdited: () => void;
}

export function DraftLineActions({ draft, line, onEdited }: DraftLineActionsProps) {
  const { confirm, showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const removeInvoiceLine = useCallable('removeInvoiceLine');
  const removal = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove this line?',
      message: 'It stays unpaid, and you can put it on another invoice.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeInvoiceLine({ invoiceId: draft.id, lineId: getLineId(line) });
    onEdited();
    showSuccess('Line removed');
  });

  return (
    <View className="gap-2">
      {isOffline && <OfflineHint />}
      {line.kind === 'fee' && (
        <Button
          label="Correct price"
          icon="pricetag-outline"
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => setIsCorrecting(true)}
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
      {isCorrecting && line.kind === 'fee' && (
        <CorrectPriceSheet
          draft={draft}
          line={line}
          onCorrected={onEdited}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </View>
  );
}
