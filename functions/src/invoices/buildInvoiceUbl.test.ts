import { readFileSync } from 'node:fs';
import {
  buildClientInvoice,
  buildCreditNote,
  buildExpenseLine,
  buildFeeLine,
  buildInvoiceParty,
  buildManualLine,
} from '@/test/support/invoiceBuilders';
import { buildInvoiceUbl } from './buildInvoiceUbl';

const ISSUED_FIELDS = {
  status: 'issued',
  issuedAt: Date.parse('2027-02-01T09:00Z'),
  dueDate: '2027-03-03',
  legalMentions: 'RPR Brussels. Late payment interest is 10% a year.',
} as const;

const transferLine = buildFeeLine({ clientReference: 'PO-5512', amountCents: 24_167 });

const standardInvoice = buildClientInvoice({
  ...ISSUED_FIELDS,
  lines: [
    transferLine,
    buildExpenseLine(),
    buildManualLine({ description: 'Loyalty discount', amountCents: -1000 }),
    buildManualLine({ sourceId: 'fee', description: 'Registration fee', isTaxable: false }),
  ],
});

const reverseChargeInvoice = buildClientInvoice({
  ...ISSUED_FIELDS,
  vatRatePercent: 0,
  isReverseCharge: true,
  client: buildInvoiceParty({
    name: 'Belvoie Rental',
    billingName: 'Belvoie Location SAS',
    address: '12 rue du Faubourg, 59000 Lille',
    countryCode: 'FR',
    taxId: 'FR 40 303 265 045',
  }),
  lines: [transferLine],
});

// These fixtures pass the EN 16931 validation rules: see docs/invoices.md before changing one.
test.each([
  ['standardRatedInvoice', standardInvoice],
  ['reverseChargeInvoice', reverseChargeInvoice],
  ['creditNote', buildCreditNote(standardInvoice, [transferLine]).creditNote],
])('produces the fixture %s.xml', (fileName, invoice) => {
  expect(buildInvoiceUbl(invoice)).toBe(readFileSync(`test/fixtures/v2/${fileName}.xml`, 'utf8'));
});

test.each([
  ['<b>Wash</b> & wax', '&lt;b&gt;Wash&lt;/b&gt; &amp; wax'],
  ['R&D; fee &amp; tax', 'R&amp;D; fee &amp;amp; tax'],
  ['Wash\u0008wax', 'Wash wax'],
])('writes the description %j as XML text', (description, expectedText) => {
  const invoice = buildClientInvoice({
    ...ISSUED_FIELDS,
    lines: [buildManualLine({ description })],
  });

  expect(buildInvoiceUbl(invoice)).toContain(`<cbc:Name>${expectedText}</cbc:Name>`);
});
