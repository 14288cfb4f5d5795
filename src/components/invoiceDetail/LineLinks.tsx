import { useNavigation } from '@react-navigation/native';
import type { InvoiceLine } from '../../../domain';
import { useDocument } from '../../hooks/data/useDocument';
import { queryReceiptPhoto } from '../../store/queries/invoiceQueries';
import { usePhotoViewer } from '../photoViewer/usePhotoViewer';
import { IconTile, ListCard, ListRow } from '../ui';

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
export function LineLinks({ line, onLeave }: { line: InvoiceLine; onLeave: () => void }) {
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
