import {
  formatMoney,
  getInvoiceStatusLabel,
  isInvoiceOverdue,
  MINUTE_MS,
  type AppRole,
  type Invoice,
} from '@/domain';
import { useAction, type DocumentDescription, type PillProps } from '@/src/components/ui';
import { toCalendarDate } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

export const INVOICE_STATUS_STYLES = {
  draft: { color: 'warning', icon: 'create' },
  issued: { color: 'accent', icon: 'paper-plane' },
  overdue: { color: 'danger', icon: 'alert-circle' },
  paid: { color: 'success', icon: 'checkmark-circle' },
  credited: { color: 'violet', icon: 'arrow-undo' },
} as const;

export function useToday(): string {
  return toCalendarDate(useNow(MINUTE_MS));
}

export function getStatusPill(invoice: Invoice, today: string): PillProps {
  if (isInvoiceOverdue(invoice, today))
    return { label: 'Overdue', ...INVOICE_STATUS_STYLES.overdue };
  return { label: getInvoiceStatusLabel(invoice), ...INVOICE_STATUS_STYLES[invoice.status] };
}

/** Returns `null` outside the invoice's organizations, where its missions cannot be read. */
export function useInvoiceRole(invoice: Invoice): AppRole | null {
  const { activeRole } = useSession();
  return activeRole?.membership.logisticsOrgId === invoice.logisticsOrgId
    ? activeRole.appRole
    : null;
}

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

/** What a dispatcher is shown of a colleague's change to a draft. */
export function describeDraft({
  totalCents,
  currency,
  lines,
  vatRatePercent,
}: Invoice): DocumentDescription {
  return {
    Total: formatMoney(totalCents, currency),
    Lines: String(lines.length),
    VAT: `${vatRatePercent}%`,
  };
}
