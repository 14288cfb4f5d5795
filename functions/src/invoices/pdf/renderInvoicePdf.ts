import {
  BILLING_COUNTRY_NAMES,
  getInvoiceParties,
  getInvoiceTitle,
  getLegalName,
  formatTaxId,
  type Invoice,
  type InvoiceParty,
} from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { drawHeader } from '@/functions/src/pdf/drawHeader';
import { PAGE_SIZE, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawColumns, type TextRun } from '@/functions/src/pdf/pdfText';
import { renderPdf } from '@/functions/src/pdf/renderPdf';
import type { ReportImages } from '@/functions/src/reports/loadReportImages';
import { formatAmount, formatCalendarDate, formatDate } from '../invoiceFormats';
import { drawInvoiceLines, drawReceipts } from './drawInvoiceLines';
import { drawInvoiceTotals } from './drawInvoiceTotals';

const BLOCK_GAP = 20;
const WATERMARK = { fontSize: 150, angle: -35, opacity: 0.08 };

function getPartyBlock(label: string, party: InvoiceParty): TextRun[] {
  const { name, address, countryCode, taxId, email } = party;
  const legalName = getLegalName(party);
  const details = [
    legalName === name ? null : name,
    address,
    countryCode && BILLING_COUNTRY_NAMES[countryCode],
    taxId && formatTaxId(taxId),
    email,
  ];
  return [
    { text: label, style: 'label' },
    { text: legalName, style: 'heading' },
    { text: details.filter(Boolean).join('\n'), style: 'body' },
  ];
}

/** Returns the label and the value of each fact under the parties. */
function listFacts(invoice: Invoice): [string, string][] {
  const { credit, issuedAt, timeZone } = invoice;
  const dateFacts: [string, string][] = credit
    ? [
        ['CREDITS INVOICE', credit.invoiceNumber],
        ['INVOICE DATE', formatDate(credit.issuedAt, timeZone)],
      ]
    : [
        ['PERIOD START', formatCalendarDate(invoice.periodStart)],
        ['PERIOD END', formatCalendarDate(invoice.periodEnd)],
      ];
  if (invoice.kind === 'client' && invoice.dueDate) {
    dateFacts.push(['DUE DATE', formatCalendarDate(invoice.dueDate)]);
  }
  return [
    ['ISSUE DATE', issuedAt === null ? 'Not issued' : formatDate(issuedAt, timeZone)],
    ...dateFacts,
    ['TOTAL', formatAmount(invoice.totalCents, invoice.currency)],
  ];
}

function drawInvoiceSummary(document: PdfDocument, invoice: Invoice): void {
  const { seller, buyer } = getInvoiceParties(invoice);
  drawColumns(document, [getPartyBlock('FROM', seller), getPartyBlock('BILL TO', buyer)]);
  document.y += BLOCK_GAP;
  drawColumns(
    document,
    listFacts(invoice).map(([label, value]) => [
      { text: label, style: 'label' },
      { text: value, style: 'strong' },
    ]),
  );
}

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

/** Leaves out whether the invoice is paid or credited, because an issued PDF never changes. */
export function renderInvoicePdf(
  invoice: Invoice,
  receiptImages: ReportImages = new Map(),
): Promise<Buffer> {
  const isDraft = invoice.status === 'draft';
  const companyName = invoice.company.name;
  const title = getInvoiceTitle(invoice);
  const subtitle = isDraft ? 'Not valid for payment' : 'Vehicle transfer services';

  return renderPdf({ title, footer: `${title} · ${companyName}` }, (document) => {
    drawHeader(document, companyName, title, subtitle);
    drawInvoiceSummary(document, invoice);
    drawInvoiceLines(document, invoice);
    drawInvoiceTotals(document, invoice);
    drawReceipts(document, invoice, receiptImages);
    if (isDraft) drawDraftWatermarks(document);
  });
}
