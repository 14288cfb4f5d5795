import { View } from 'react-native';
import type { Invoice } from '@/domain';
import { ActionBar, Button, OfflineHint, useAction } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useIsOffline } from '@/src/hooks/useStore';
import { useInvoiceActions } from './useInvoiceActions';

/** Hands the invoice's PDF to the phone's share sheet or print dialog. */
function usePdfAction(invoice: Invoice, method: 'sharePdf' | 'printPdf') {
  const { mediaStore, sharing } = useServices();
  const prepareInvoicePdf = useCallable('prepareInvoicePdf');
  return useAction(async () => {
    const pdfKey = invoice.pdfKey ?? (await prepareInvoicePdf({ invoiceId: invoice.id })).pdfKey;
    const fileName = `${invoice.invoiceNumber ?? 'draft-invoice'}.pdf`;
    await sharing[method](await mediaStore.getUrl(pdfKey), fileName);
  });
}

/** Only dispatchers can read a draft, so its buttons need no role check. */
export function InvoiceActionBar({ invoice }: { invoice: Invoice }) {
  const isOffline = useIsOffline();
  const { issuance } = useInvoiceActions(invoice);
  const sharing = usePdfAction(invoice, 'sharePdf');
  const printing = usePdfAction(invoice, 'printPdf');
  const isDraft = invoice.status === 'draft';
  const secondaryAction = isDraft ? sharing : printing;
  const primaryAction = isDraft ? issuance : sharing;

  return (
    <ActionBar>
      {isOffline && <OfflineHint />}
      <View className="flex-row gap-2">
        <Button
          label={isDraft ? 'PDF' : 'Print'}
          accessibilityLabel={isDraft ? 'Share draft PDF' : 'Print'}
          icon={isDraft ? 'share-outline' : 'print-outline'}
          variant="secondary"
          isDisabled={isOffline}
          isLoading={secondaryAction.isRunning}
          onPress={secondaryAction.run}
        />
        <Button
          className="flex-1"
          label={isDraft ? 'Issue invoice' : 'Share PDF'}
          icon={isDraft ? 'paper-plane-outline' : 'share-outline'}
          isDisabled={isOffline}
          isLoading={primaryAction.isRunning}
          onPress={primaryAction.run}
        />
      </View>
    </ActionBar>
  );
}
