import { reserveSpace, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawParagraph } from '@/functions/src/pdf/pdfText';

const NOTE_GAP = 10;
const MIN_NOTE_HEIGHT = 30;

/** Draws a user's free text in full under `label`, or nothing if the text is empty. */
export function drawNote(document: PdfDocument, label: string, text: string | undefined): void {
  if (!text) return;
  document.y += NOTE_GAP;
  reserveSpace(document, MIN_NOTE_HEIGHT);
  drawParagraph(document, { text: label.toUpperCase(), style: 'label' });
  drawParagraph(document, { text, style: 'body' });
}
