import { formatMoney, getLineTitle, type Invoice, type InvoiceLine } from '../../../domain';
import { formatDate, fromCalendarDate } from '../../formatting/dates';
import { BottomSheet, Card, DetailRow, Notice } from '../ui';
import { DraftLineActions } from './DraftLineActions';
import { LineLinks } from './LineLinks';
import { useInvoiceRole } from './useInvoiceRole';

interface LineSheetProps {
  invoice: Invoice;
  line: InvoiceLine;
  onClose: () => void;
}

export function LineSheet({ invoice, line, onClose }: LineSheetProps) {
  const role = useInvoiceRole(invoice);
  const { currency } = invoice;
  const isFee = line.kind === 'fee';

  return (
    <BottomSheet
      title={getLineTitle(line)}
      subtitle={isFee ? 'Mission fee' : line.routeName}
      onClose={onClose}
    >
      <Card>
        <DetailRow label="Amount" value={formatMoney(line.amountCents, currency)} />
        <DetailRow
          label={isFee ? 'Completed on' : 'Spent on'}
          value={formatDate(fromCalendarDate(line.date))}
        />
        <DetailRow label="Mission" value={line.missionReference} />
        <DetailRow label="Plate" value={line.plate} />
      </Card>
      {isFee && line.correction && (
        <Notice
          color="warning"
          icon="pricetag"
          title={`Corrected from ${formatMoney(line.correction.originalAmountCents, currency)}`}
          message={line.correction.reason}
        />
      )}
      {role && <LineLinks line={line} onLeave={onClose} />}
      {role === 'dispatcher' && invoice.status === 'draft' && (
        <DraftLineActions draft={invoice} line={line} onEdited={onClose} />
      )}
    </BottomSheet>
  );
}
