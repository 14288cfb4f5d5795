import { reserveSpace, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawParagraph, type TextRun } from '@/functions/src/pdf/pdfText';
import type { ReportTime } from '../reportTimes';

const NOTE_GAP = 10;
const MIN_NOTE_HEIGHT = 30;

/** Draws a user's free text in full under `label`, or nothing if the text is empty. */
export function drawNote(document: PdfDocument, label: string, text: string): void {
  if (text === '') return;
  document.y += NOTE_GAP;
  reserveSpace(document, MIN_NOTE_HEIGHT);
  drawParagraph(document, { text: label, style: 'label' });
  drawParagraph(document, { text, style: 'body' });
}

/** Returns the warning to print under `time`, if it needs one. */
export function getClockWarning(time: ReportTime | null | undefined): TextRun[] {
  if (!time?.isImplausible) return [];
  return [{ text: 'The phone’s clock was wrong', style: 'caption', color: 'warning' }];
}
