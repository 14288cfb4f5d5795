import type { Invoice } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';
import { useAction } from '../ui';

/** Hands the invoice's PDF to the phone's share sheet or print dialog. */
export function usePdfAction(invoice: Invoice, method: 'sharePdf' | 'printPdf') {
  const { mediaStore, sharing } = useServices();
  const prepareInvoicePdf = useCallable('prepareInvoicePdf');
  return useAction(async () => {
    const pdfKey = invoice.pdfKey ?? (await prepareInvoicePdf({ invoiceId: invoice.id })).pdfKey;
    const fileName = `${invoice.invoiceNumber ?? 'draft-invoice'}.pdf`;
    await sharing[method](await mediaStore.getUrl(pdfKey), fileName);
  });
}
