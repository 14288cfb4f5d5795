import { useNavigation } from '@react-navigation/native';
import {
  formatMoney,
  getLineTitle,
  isMissionLine,
  type AppRole,
  type Invoice,
  type InvoiceLine,
  type MissionLine,
} from '@/domain';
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
import { useInvoiceRole } from '../invoiceHooks';
import { DraftLineActions } from './DraftLineActions';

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

interface LineLinksProps {
  line: MissionLine;
  role: AppRole;
  /** Runs before a link is followed, to close the surrounding sheet. */
  onLeave: () => void;
}

function LineLinks({ line, role, onLeave }: LineLinksProps) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {line.kind === 'expense' && <ReceiptLink photoId={line.receiptPhotoId} onLeave={onLeave} />}
      <ListRow
        title={role === 'client' ? 'Open transfer' : 'Open mission'}
        leading={<IconTile icon="car-outline" />}
        onPress={() => {
          onLeave();
          navigation.navigate('MissionDetail', { missionId: line.missionId });
        }}
      />
    </ListCard>
  );
}

function MissionLineDetails({ line, currency }: { line: MissionLine; currency: string }) {
  return (
    <>
      <Card>
        <DetailRow label="Amount" value={formatMoney(line.amountCents, currency)} />
        <DetailRow
          label={line.kind === 'fee' ? 'Date' : 'Spent on'}
          value={formatDate(fromCalendarDate(line.date))}
        />
        <DetailRow label="Reference" value={line.missionReference} />
        <DetailRow label="Order number" value={line.clientReference} />
        <DetailRow label="Plate" value={line.plate} />
      </Card>
      {line.correction && (
        <Notice
          color="warning"
          icon="pricetag"
          title={`Corrected from ${formatMoney(line.correction.originalAmountCents, currency)}`}
          message={line.correction.reason}
        />
      )}
      {line.kind === 'expense' && line.isReceiptMissing && (
        <Notice
          color="warning"
          icon="receipt"
          title="No receipt"
          message="Its photo hadn’t arrived, and a dispatcher allowed the expense without it."
        />
      )}
    </>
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
  const title = getLineTitle(line);
  const routeName = isMissionLine(line) && line.routeName !== title ? line.routeName : undefined;

  return (
    <BottomSheet title={title} subtitle={routeName} onClose={onClose}>
      {isMissionLine(line) ? (
        <MissionLineDetails line={line} currency={currency} />
      ) : (
        <Card>
          <DetailRow label="Amount" value={formatMoney(line.amountCents, currency)} />
          <DetailRow label="For" value={line.description} />
        </Card>
      )}
      {role && isMissionLine(line) && <LineLinks line={line} role={role} onLeave={onClose} />}
      {invoice.status === 'draft' && (
        <DraftLineActions draft={invoice} line={line} onEdited={onClose} />
      )}
    </BottomSheet>
  );
}
