import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawRule,
  PAGE_MARGINS,
  PAGE_SIZE,
  type PdfDocument,
} from './pageLayout';
import { FONT_PATHS } from './pdfFonts';
import { drawText } from './pdfText';

const PAGE_LABEL_WIDTH = 150;

function drawFooters(document: PdfDocument, footer: string): void {
  const pageCount = document.bufferedPageRange().count;
  const box = { x: CONTENT_LEFT, y: CONTENT_BOTTOM + 22, width: CONTENT_WIDTH };
  const footerBox = { ...box, width: CONTENT_WIDTH - PAGE_LABEL_WIDTH };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageLabel = `Made with Keyroute · Page ${pageIndex + 1} of ${pageCount}`;
    document.switchToPage(pageIndex);
    drawRule(document, CONTENT_BOTTOM + 14);
    drawText(document, [{ text: footer, style: 'caption' }], footerBox);
    drawText(document, [{ text: pageLabel, style: 'caption' }], { ...box, align: 'right' });
  }
}

/** Resolves to an A4 PDF with what `drawContent` draws, and `footer` and a number on every page. */
export function renderPdf(
  { title, footer }: { title: string; footer: string },
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: [PAGE_SIZE.width, PAGE_SIZE.height],
    margins: PAGE_MARGINS,
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Creator: 'Keyroute' },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) document.registerFont(name, path);
  drawContent(document);
  drawFooters(document, footer);
  document.end();
  return buffer(document);
}
