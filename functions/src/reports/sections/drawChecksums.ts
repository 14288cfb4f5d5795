import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawParagraph } from '@/functions/src/pdf/pdfText';
import { listReportPhotos, type ConditionReport } from '../conditionReport';
import { describeMissingFile } from './drawPhotoGrid';

const EXPLANATION =
  'The photos in this report are reduced copies. Each checksum was computed from the original file when it was uploaded, and would differ if that file were altered.';
const EXPLANATION_GAP = 8;
const MIN_SECTION_HEIGHT = 120;

const COLUMNS: TableColumn[] = [
  { title: 'Photo', widthFraction: 0.36 },
  { title: 'SHA-256', widthFraction: 0.64 },
];

export function drawChecksums(document: PdfDocument, report: ConditionReport): void {
  const rows = listReportPhotos(report).map(({ label, photo }): TableCell[] => {
    const checksum = photo.uploadState === 'uploaded' ? photo.sha256 : null;
    return [
      [{ text: label, style: 'caption', color: 'text' }],
      [
        checksum
          ? { text: checksum, style: 'code' }
          : { text: describeMissingFile(photo), style: 'caption' },
      ],
    ];
  });
  drawHeading(document, 'Photo checksums', MIN_SECTION_HEIGHT);
  drawParagraph(document, { text: EXPLANATION, style: 'caption' });
  document.y += EXPLANATION_GAP;
  drawTable(document, COLUMNS, rows);
}
