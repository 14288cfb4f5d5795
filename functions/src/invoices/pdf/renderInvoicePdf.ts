import type { Invoice } from '../../../../domain';
import { BRAND_COLORS } from '../../common/brand';
import { drawHeader } from '../../pdf/drawHeader';
import { PAGE_SIZE, type PdfDocument } from '../../pdf/pageLayout';
import { renderPdf } from '../../pdf/renderPdf';
import { drawInvoiceLines } from './drawInvoiceLines';
import { drawInvoiceSummary } from './drawInvoiceSummary';
import { drawInvoiceTotals } from './drawInvoiceTotals';

const WATERMARK = { fontSize: 150, angle: -35, opacity: 0.08 };

function drawDraftWatermarks(document: PdfDocument): void {
  const { width, height } = PAGE_SIZE;
  for (let pageIndex = 0; pageIndex < document.bufferedPageRange().count; pageIndex++) {
    document.switchToPage(pageIndex);
    document
      .save()
      .rotate(WATERMARK.angle, { origin: [width / 2, height / 2] })
      .font('bold', WATERMARK.fontSize)
      .fillColor(BRAND_COLORS.warning, WATERMARK.opacity)
      .text('DRAFT', 0, (height - WATERMARK.fontSize) / 2, { width, align: 'center' })
      .restore();
  }
}

/** Leaves out whether the invoice is paid, because an issued PDF never changes. */
export function renderInvoicePdf(invoice: Invoice): Promise<Buffer> {
  const isDraft = invoice.status === 'draft';
  const title = isDraft ? 'Draft invoice' : `Invoice ${invoice.invoiceNumber}`;

  return renderPdf({ title, footer: `${title} · ${invoice.company.name}` }, (document) => {
    drawHeader(document, title, isDraft ? 'Not valid for payment' : 'Vehicle transfer services');
    drawInvoiceSummary(document, invoice);
    drawInvoiceLines(document, invoice);
    drawInvoiceTotals(document, invoice);
    if (isDraft) drawDraftWatermarks(document);
  });
}
