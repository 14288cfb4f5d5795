import '@/test/support/loadPdfkitNatively';
import sharp from 'sharp';
import type { ClientInvoice, DriverInvoice } from '@/domain';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import {
  buildClientInvoice,
  buildCreditNote,
  buildExpenseLine,
  buildFeeLine,
  buildFeeLines,
  buildInvoice,
  buildInvoiceParty,
  buildManualLine,
} from '@/test/support/invoiceBuilders';
import { renderInvoicePdf } from './renderInvoicePdf';

async function renderPages(overrides: Partial<DriverInvoice> = {}): Promise<string[]> {
  return extractPdfPages(await renderInvoicePdf(buildInvoice({ status: 'issued', ...overrides })));
}

describe('an issued invoice', () => {
  let pages: string[];
  beforeAll(async () => {
    const correction = { originalAmountCents: 12_000, reason: '<b>Waited</b>\n=1+1' };
    pages = await renderPages({
      driver: buildInvoiceParty({ name: 'Łukasz Тарас' }),
      timeZone: 'America/Los_Angeles',
      issuedAt: Date.parse('2027-03-02T03:00Z'),
      lines: [buildFeeLine({ correction }), buildExpenseLine({ date: '2027-02-17' })],
    });
  });

  it.each([
    ['its number', 'Invoice INV-0001'],
    ['its issue date in the organization’s time zone', '1 Mar 2027'],
    ['a name in any European script', 'Łukasz Тарас'],
    ['the driver’s tax id', 'VAT number BE0987654394'],
    ['the company’s tax id', 'VAT number BE0123456749'],
    ['a receipt’s date as it was entered', '17 Feb 2027'],
    ['a two-line reason as plain text', 'Corrected from €120.00: <b>Waited</b>\n=1+1'],
    ['its total', 'Total (EUR) €170.00'],
  ])('shows %s', (_description, expectedText) => {
    expect(pages).toEqual([expect.stringContaining(expectedText)]);
  });

  it('has no draft mark', () => {
    expect(pages.join()).not.toMatch(/draft/i);
  });
});

describe('a draft of 200 lines', () => {
  let pages: string[];
  beforeAll(async () => {
    pages = await renderPages({ status: 'draft', lines: buildFeeLines(200) });
  });

  it('prints every line once', () => {
    expect(pages.join().match(/KR-\d+/g)).toHaveLength(200);
  });

  it.each([
    ['the table head', 'DESCRIPTION'],
    ['the draft mark', 'DRAFT'],
  ])('repeats %s on every page', (_description, expectedText) => {
    expect(pages.filter((page) => !page.includes(expectedText))).toEqual([]);
  });

  it('ends with the total', () => {
    expect(pages.at(-1)).toContain('Total (EUR) €30,000.00');
  });
});

test('a driver who charges VAT adds it to fees, but not to expenses', async () => {
  const [page] = await renderPages({ vatRatePercent: 21 });

  expect(page).toContain('VAT 21% on €150.00 €31.50');
});

test('an expense without a receipt is marked', async () => {
  const [page] = await renderPages({ lines: [buildExpenseLine({ isReceiptMissing: true })] });

  expect(page).toContain('No receipt');
});

describe('a client invoice', () => {
  const invoice = buildClientInvoice({
    status: 'issued',
    dueDate: '2027-03-03',
    legalMentions: 'RPR Brussels. Late payment interest is 10% a year.',
    lines: [
      buildFeeLine({ clientReference: 'PO-5512' }),
      buildFeeLine({ sourceId: 'closed', outcome: 'wasted_trip', amountCents: 6000 }),
      buildFeeLine({ sourceId: 'waiting', feeKind: 'waiting', waitingMinutes: 45, amountCents: 0 }),
      buildExpenseLine(),
      buildManualLine(),
    ],
  });

  async function renderText(document: ClientInvoice, images?: Map<string, Buffer>) {
    return (await extractPdfPages(await renderInvoicePdf(document, images))).join('\n');
  }

  let text: string;
  beforeAll(async () => {
    const background = { width: 60, height: 80, channels: 3, background: 'white' } as const;
    const receipt = await sharp({ create: background }).jpeg().toBuffer();
    text = await renderText(invoice, new Map([[buildExpenseLine().receiptPhotoId, receipt]]));
  });

  it.each([
    ['the client’s order number', 'Order PO-5512'],
    ['a closed transfer’s outcome', 'Wasted trip · Lille to Antwerp'],
    ['waiting', 'Waiting, 45 min'],
    ['a manual line', 'Valet cleaning'],
    ['its VAT', 'VAT 21% €56.70'],
    ['its due date', 'Please pay by 3 Mar 2027'],
    ['the IBAN', 'IBAN BE71 0961 2345 6769'],
    ['the legal mentions', 'Late payment interest is 10% a year.'],
    ['a rebilled expense’s receipt', 'Fuel · €20.00'],
  ])('shows %s', (_description, expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('starts with the transport company’s name', () => {
    expect(text).toMatch(/^Nordvia Transfers/);
  });

  it('has its due date above its lines, so that it is on the first page', () => {
    expect(text).toMatch(/DUE DATE[^]*3 Mar 2027[^]*DESCRIPTION/);
  });

  it('states a reverse charge', async () => {
    const terms = { status: 'issued', isReverseCharge: true, vatRatePercent: 0 } as const;

    expect(await renderText(buildClientInvoice(terms))).toContain('Reverse charge: the customer');
  });

  it('is named by its credit note', async () => {
    const { creditNote } = buildCreditNote(invoice, invoice.lines);

    expect(await renderText(creditNote)).toContain('Credits invoice 2027-0001');
  });
});
