import { INVOICE_STATUS_LABELS, type InvoiceStatus } from '@/domain';
import { Pill } from '@/src/components/ui';

export const INVOICE_STATUS_STYLES = {
  draft: { color: 'warning', icon: 'create' },
  issued: { color: 'accent', icon: 'paper-plane' },
  paid: { color: 'success', icon: 'checkmark-circle' },
} as const;

export function InvoiceStatusChip({ status }: { status: InvoiceStatus }) {
  return <Pill label={INVOICE_STATUS_LABELS[status]} {...INVOICE_STATUS_STYLES[status]} />;
}
