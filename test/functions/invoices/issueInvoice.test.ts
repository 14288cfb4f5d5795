import { adminFirestore, storeDocuments } from '@/dev/emulators/adminDatabase';
import { getInvoicePdfKey, getLineId } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import { createSampleDraft, readInvoice } from '@/test/support/emulator/invoiceFixtures';
import { extractPdfPages } from '@/test/support/extractPdfPages';

let company: TestCompany;
let invoiceId: string;
let missionId: string;
beforeEach(async () => {
  company = await createTestCompany();
  ({ invoiceId, missionId } = await createSampleDraft(company));
});

function issueInvoice(expectedRevision = 0) {
  return company.dispatcher.call('issueInvoice', { invoiceId, expectedRevision });
}

function markInvoicePaid() {
  return company.dispatcher.call('markInvoicePaid', { invoiceId });
}

function setDriverTaxId(taxId: string) {
  return adminFirestore.doc(`users/${company.driver.id}`).update({ taxId });
}

async function downloadPdf(): Promise<Buffer> {
  const { pdfKey } = await company.dispatcher.call('prepareInvoicePdf', { invoiceId });
  const response = await fetch(await createTestMediaStore(company.dispatcher).getUrl(pdfKey));
  return Buffer.from(await response.arrayBuffer());
}

describe('issueInvoice', () => {
  it('refuses a draft that changed after its sender confirmed it', async () => {
    const lineId = getLineId({ kind: 'fee', sourceId: missionId });
    const correction = { invoiceId, lineId, priceCents: 105_000, reason: 'Detour' };
    await company.dispatcher.call('correctInvoicePrice', correction);

    await expect(issueInvoice()).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  it('refuses a negative total', async () => {
    const line = { sourceId: 'fine', description: 'Fine', amountCents: -20_000, isTaxable: false };
    await company.dispatcher.call('saveManualLine', { invoiceId, ...line });

    await expect(issueInvoice(1)).rejects.toMatchObject({ code: 'invoice_total_negative' });
  });

  it('copies the details that both parties have at that moment', async () => {
    await setDriverTaxId('BE0987654394');
    await storeDocuments('organizations', [{ ...company.logisticsOrg, name: 'Nordvia NV' }]);

    await issueInvoice();

    expect(await readInvoice(invoiceId)).toMatchObject({
      driver: { taxId: 'BE0987654394' },
      company: { name: 'Nordvia NV' },
    });
  });

  it('changes nothing on a replay', async () => {
    await issueInvoice();
    const issuedInvoice = await readInvoice(invoiceId);
    await setDriverTaxId('BE0987654394');

    await issueInvoice();

    expect(await readInvoice(invoiceId)).toEqual(issuedInvoice);
  });

  it('stores the missing PDF under the same number when retried after a crash', async () => {
    const numberedFields = { status: 'issued', invoiceNumber: 'INV-0007', issuedAt: Date.now() };
    await adminFirestore.doc(`invoices/${invoiceId}`).update(numberedFields);

    await issueInvoice();

    expect(await readInvoice(invoiceId)).toMatchObject({
      invoiceNumber: 'INV-0007',
      pdfKey: getInvoicePdfKey(invoiceId),
    });
  });
});

describe('markInvoicePaid', () => {
  it('refuses a draft', async () => {
    await expect(markInvoicePaid()).rejects.toMatchObject({ code: 'invoice_not_issued' });
  });

  it('keeps the first payment time on a replay', async () => {
    await issueInvoice();
    await markInvoicePaid();
    const { paidAt } = await readInvoice(invoiceId);

    await markInvoicePaid();

    expect(await readInvoice(invoiceId)).toMatchObject({ status: 'paid', paidAt });
  });
});

describe('prepareInvoicePdf', () => {
  it('serves the numbered PDF after a preview of the draft', async () => {
    await downloadPdf();
    await issueInvoice();

    const [firstPage] = await extractPdfPages(await downloadPdf());

    expect(firstPage).toContain('Invoice INV-0001');
  });

  it('serves the same bytes after the invoice is paid', async () => {
    await issueInvoice();
    const issuedPdf = await downloadPdf();

    await markInvoicePaid();

    expect((await downloadPdf()).equals(issuedPdf)).toBe(true);
  });
});
