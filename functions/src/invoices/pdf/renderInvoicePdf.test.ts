import '@/test/support/loadPdfkitNatively';
import type { Invoice } from '@/domain';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import {
  buildExpenseLine,
  buildFeeLine,
  buildFeeLines,
  buildInvoice,
  buildInvoiceParty,
} from '@/test/support/invoiceBuilders';
import { renderInvoicePdf } from './renderInvoicePdf';

async function renderPages(overrides: Partial<Invoice> = {}): Promise<string[]> {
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
    ['the driver’s tax id', 'Tax ID BE0987654394'],
    ['the company’s tax id', 'Tax ID BE0123456749'],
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
