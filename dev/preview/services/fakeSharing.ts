import type { SharingService } from '@/src/services/deviceServices';
import { fetchBlob } from './fetchBlob';
import { previewNotice } from './previewNotice';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

async function downloadPdf(url: string, fileName: string): Promise<void> {
  downloadBlob(await fetchBlob(url), fileName);
}

export const fakeSharing: SharingService = {
  shareText: (text) => Promise.resolve(previewNotice.setValue(`A phone would share: ${text}`)),
  shareCsv: (csv, fileName) =>
    Promise.resolve(downloadBlob(new Blob([csv], { type: 'text/csv' }), fileName)),
  sharePdf: downloadPdf,
  printPdf: downloadPdf,
};
