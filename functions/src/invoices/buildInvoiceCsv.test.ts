import Papa from 'papaparse';
import { buildFeeLine, buildInvoice, buildInvoiceParty } from '@/test/support/invoiceBuilders';
import { buildInvoiceCsv } from './buildInvoiceCsv';

function buildCsv(driverName: string, decimalSeparator: '.' | ',' = '.'): string {
  const invoice = buildInvoice({
    status: 'issued',
    driver: buildInvoiceParty({ name: driverName }),
  });
  return buildInvoiceCsv([{ invoice, line: buildFeeLine() }], decimalSeparator);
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
