import Papa from 'papaparse';
import {
  buildClientInvoice,
  buildCreditNote,
  buildFeeLine,
  buildInvoice,
  buildInvoiceParty,
} from '@/test/support/invoiceBuilders';
import { buildInvoiceCsv } from './buildInvoiceCsv';

function buildCsv(driverName: string, decimalSeparator: '.' | ',' = '.'): string {
  const invoice = buildInvoice({
    status: 'issued',
    lines: [buildFeeLine()],
    driver: buildInvoiceParty({ name: driverName }),
  });
  return buildInvoiceCsv([invoice], decimalSeparator);
}

function parseRows(csv: string) {
  return Papa.parse(csv, { header: true }).data;
}

test('writes a line with its invoice, driver and mission', () => {
  expect(parseRows(buildCsv('Tomas Verbeke'))).toMatchObject([
    {
      Invoice: 'INV-0001',
      Status: 'Issued',
      Driver: 'Tomas Verbeke',
      Date: '2027-01-12',
      Type: 'Mission fee',
      Mission: 'KR-1001',
      Amount: '150.00',
      Currency: 'EUR',
    },
  ]);
});

test('starts with a byte order mark', () => {
  expect(buildCsv('Łukasz Тарас')).toMatch(/^\uFEFFInvoice,/);
});

test('pairs a decimal comma with semicolons', () => {
  expect(buildCsv('Tomas Verbeke', ',')).toContain(';150,00;EUR;');
});

test.each(['Łukasz Тарас', '<b>Tom</b>', 'Verbeke, "Tom"', 'Two\nlines'])(
  'keeps %j intact',
  (name) => {
    expect(parseRows(buildCsv(name))).toMatchObject([{ Driver: name }]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+\n1'])('escapes the formula %j', (name) => {
  expect(parseRows(buildCsv(name))).toMatchObject([{ Driver: `'${name}` }]);
});

describe('a client invoice', () => {
  const lines = [buildFeeLine({ clientReference: 'PO-5512' })];
  const invoice = buildClientInvoice({ status: 'issued', lines });

  it('has a row for its VAT', () => {
    expect(parseRows(buildInvoiceCsv([invoice], '.'))).toMatchObject([
      { Client: 'Delcourt Motors', Type: 'Transfer', 'Order number': 'PO-5512', Amount: '150.00' },
      { Client: 'Delcourt Motors', Type: 'VAT', 'VAT rate': '21', Amount: '31.50' },
    ]);
  });

  it('has a credit note with the status that the app shows', () => {
    const { creditNote } = buildCreditNote(invoice, lines);

    expect(parseRows(buildInvoiceCsv([creditNote], '.'))[0]).toMatchObject({ Status: 'Deducted' });
  });

  it('has a credit note whose negative amounts are not escaped as formulas', () => {
    const { creditNote } = buildCreditNote(invoice, lines);

    expect(parseRows(buildInvoiceCsv([creditNote], ','))).toMatchObject([
      { Amount: '-150,00', 'Credits invoice': '2027-0001' },
      { Amount: '-31,50' },
    ]);
  });
});
