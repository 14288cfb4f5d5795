import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { addCalendarDays, createCalendarDateFormat, getLineId } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import {
  createClientDraft,
  createSampleDraft,
  generateDrafts,
  readInvoice,
  storeBillingSettings,
  storeCharge,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { downloadBytes, storeUploadedPhoto } from '../media/mediaFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function issueInvoice(invoiceId: string) {
  return company.dispatcher.call('issueInvoice', { invoiceId });
}

async function issueClientInvoice(): Promise<string> {
  const { invoiceId } = await createClientDraft(company);
  await issueInvoice(invoiceId);
  return invoiceId;
}

describe('generateInvoices', () => {
  let otherClientId: string;
  beforeEach(async () => {
    otherClientId = randomUUID();
    await storeDocuments('organizations', [{ ...company.clientOrg, id: otherClientId }]);
    await storeCharge(await storeEndedMission(company));
    await storeCharge(await storeEndedMission(company, { clientOrgId: otherClientId }));
  });

  it('drafts one invoice for each client', async () => {
    expect(await generateDrafts(company, { kind: 'client' })).toHaveLength(2);
  });

  it('drafts only the chosen client', async () => {
    const drafts = await generateDrafts(company, { kind: 'client', clientOrgId: otherClientId });

    expect(drafts).toMatchObject([{ clientOrgId: otherClientId, totalCents: 20_000 }]);
  });

  it('drafts nothing on a repeat', async () => {
    await generateDrafts(company, { kind: 'client' });

    expect(await generateDrafts(company, { kind: 'client' })).toEqual([]);
  });
});

test('correcting a draft’s price corrects the client’s charge, and not the driver’s fee', async () => {
  const { invoiceId, charges } = await createClientDraft(company);
  const { id } = charges[0];
  const correction = {
    lineId: getLineId({ kind: 'fee', sourceId: id }),
    priceCents: 25_000,
    reason: 'Detour',
  };

  await company.dispatcher.call('correctInvoicePrice', { invoiceId, ...correction });

  expect([
    await readStoredDocument('clientCharges', id),
    await readStoredDocument('missionPrices', id),
  ]).toMatchObject([{ amountCents: 25_000 }, { priceCents: 15_000 }]);
});

describe('issueInvoice', () => {
  it('numbers client invoices apart from driver invoices', async () => {
    await issueInvoice((await createSampleDraft(company)).invoiceId);

    const { invoiceNumber } = await readInvoice(await issueClientInvoice());

    expect(invoiceNumber).toMatch(/^\d{4}-0001$/);
  });

  it('sets the due date from the client’s payment term', async () => {
    await storeBillingSettings(company, { partyId: company.clientOrg.id, paymentTermDays: 45 });

    const invoice = await readInvoice(await issueClientInvoice());

    const issueDate = createCalendarDateFormat(invoice.timeZone).format(invoice.issuedAt!);
    expect(invoice).toMatchObject({ dueDate: addCalendarDays(issueDate, 45), dueCents: 36_300 });
  });

  it('requires the company’s billing details', async () => {
    await storeCharge(await storeEndedMission(company));
    const [draft] = await generateDrafts(company, { kind: 'client' });

    await expect(issueInvoice(draft!.id)).rejects.toMatchObject({
      code: 'billing_details_missing',
    });
  });

  it('emails the PDF and the UBL file to the billing address', async () => {
    const email = createUniqueEmail();
    await storeBillingSettings(company, { partyId: company.clientOrg.id, email });
    const { invoiceNumber } = await readInvoice(await issueClientInvoice());

    const { attachments } = await waitForEmail(email, `Invoice ${invoiceNumber}`);

    expect(attachments).toMatchObject([
      { fileName: `${invoiceNumber}.pdf`, contentType: 'application/pdf' },
      { fileName: `${invoiceNumber}.xml`, contentType: 'application/xml' },
    ]);
  });

  it('emails only the admins of a client without a billing address, once for a replay', async () => {
    const invoiceId = await issueClientInvoice();

    await issueInvoice(invoiceId);

    expect(await readEmailLogs('invoiceId', invoiceId)).toMatchObject([
      { toEmail: company.clientAdmin.email },
    ]);
  });

  it('emails an admin who has turned transfer emails off', async () => {
    await adminFirestore
      .doc(`users/${company.clientAdmin.id}`)
      .update({ emailNotifications: false });

    const invoiceId = await issueClientInvoice();

    expect(await readEmailLogs('invoiceId', invoiceId)).toHaveLength(1);
  });
});

describe('the PDF that a client’s admin downloads', () => {
  let text: string;
  beforeEach(async () => {
    await storeBillingSettings(company);
    const mission = await storeEndedMission(company);
    const { id: expenseId, receiptPhotoId } = await storeExpense(mission, {}, 'pending');
    await storeUploadedPhoto(mission, company.driver, {
      id: receiptPhotoId,
      angle: 'receipt',
      expenseId,
    });
    await storeCharge(mission);
    await storeCharge(mission, { id: randomUUID(), kind: 'expense', expenseId, amountCents: 2350 });
    const [draft] = await generateDrafts(company, { kind: 'client' });
    await issueInvoice(draft!.id);
    const { pdfKey } = await readInvoice(draft!.id);
    text = (await extractPdfPages(await downloadBytes(company.clientAdmin, pdfKey!))).join();
  });

  it('includes the receipt of a rebilled expense', () => {
    expect(text).toContain('Fuel · €23.50');
  });

  it('omits the driver’s fee', () => {
    expect(text).not.toContain('150.00');
  });
});

describe('sendInvoiceReminder', () => {
  function sendReminder(invoiceId: string) {
    return company.dispatcher.call('sendInvoiceReminder', { invoiceId });
  }

  it('says that the invoice is overdue, with the amount due', async () => {
    const invoiceId = await issueClientInvoice();
    await adminFirestore.doc(`clientInvoices/${invoiceId}`).update({ dueDate: '2026-04-30' });

    await sendReminder(invoiceId);

    const { text } = await waitForEmail(company.clientAdmin.email, 'is overdue');
    expect(text).toContain('Amount due: €363.00');
  });

  it('sends one email a day', async () => {
    const invoiceId = await issueClientInvoice();

    await sendReminder(invoiceId);
    await sendReminder(invoiceId);

    const emailLogs = await readEmailLogs('invoiceId', invoiceId);
    expect(emailLogs.filter(({ event }) => event === 'invoice_reminder')).toHaveLength(1);
  });

  it('refuses a paid invoice', async () => {
    const invoiceId = await issueClientInvoice();
    await company.dispatcher.call('markInvoicePaid', { invoiceId });

    await expect(sendReminder(invoiceId)).rejects.toMatchObject({ code: 'invoice_not_due' });
  });
});
