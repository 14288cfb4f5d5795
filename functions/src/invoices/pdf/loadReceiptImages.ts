import { getPhotoKey, type Invoice } from '@/domain';
import { readDocumentsById } from '@/functions/src/common/firestore';
import { mediaStore } from '@/functions/src/media/mediaStore';
import { loadReportImages, type ReportImages } from '@/functions/src/reports/loadReportImages';

/** Only a client invoice shows receipts. Together they stay small enough for an email. */
export async function loadReceiptImages({ kind, credit, lines }: Invoice): Promise<ReportImages> {
  if (kind === 'driver' || credit) return new Map();
  const photoIds = lines.flatMap((line) => (line.kind === 'expense' ? line.receiptPhotoId : []));
  const { documents: receipts } = await readDocumentsById('photos', photoIds);
  return loadReportImages([...receipts.values()], (photo) => mediaStore.read(getPhotoKey(photo)));
}
