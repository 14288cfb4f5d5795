import { useNavigation } from '@react-navigation/native';
import { formatMoney, getLineTitle, type Invoice, type InvoiceLine } from '@/domain';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import {
  BottomSheet,
  Card,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  Notice,
} from '@/src/components/ui';
import { formatDate, fromCalendarDate } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { queryReceiptPhoto } from '@/src/store/queries/invoiceQueries';
import { DraftLineActions } from './DraftLineActions';
import { useInvoiceRole } from './useInvoiceRole';

function ReceiptLink({ photoId, onLeave }: { photoId: string; onLeave: () => void }) {
  const openPhotos = usePhotoViewer();
  const { data: receipt, error } = useDocument(queryReceiptPhoto(photoId));
  const leading = <IconTile icon="receipt-outline" />;

  if (!receipt) {
    return (
      <ListRow title="Receipt" subtitle={error ? 'Not available' : 'Loading…'} leading={leading} />
    );
  }
  return (
    <ListRow
      title="View receipt"
      leading={leading}
      onPress={() => {
        onLeave();
        openPhotos([receipt]);
      }}
    />
  );
}

/** Links to the mission and receipt of `line`. `onLeave` runs first, to close the surrounding sheet. */
function LineLinks({ line, onLeave }: { line: InvoiceLine; onLeave: () => void }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {line.kind === 'expense' && <ReceiptLink photoId={line.receiptPhotoId} onLeave={onLeave} />}
      <ListRow
        title="Open mission"
        leading={<IconTile icon="car-outline" />}
        onPress={() => {
          onLeave();
          navigation.navigate('MissionDetail', { missionId: line.missionId });
        }}
      />
    </ListCard>
  );
}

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
