import { randomUUID } from 'node:crypto';
import { getLineId, type CallableInput } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  createClientDraft,
  generateDrafts,
  readInvoice,
} from '@/test/support/emulator/invoiceFixtures';
import { waitForEmail } from '@/test/support/emulator/readInbox';

let company: TestCompany;
let invoiceId: string;
let creditNoteId: string;
/** The lines of 200 and 100 EUR. */
let lineIds: string[];
beforeEach(async () => {
  company = await createTestCompany();
  creditNoteId = randomUUID();
  const draft = await createClientDraft(company);
  invoiceId = draft.invoiceId;
  lineIds = draft.charges.map(({ id }) => getLineId({ kind: 'fee', sourceId: id }));
});

function issueInvoice(expectedRevision = 0) {
  return company.dispatcher.call('issueInvoice', { invoiceId, expectedRevision });
}

/** Credits the line of 200 EUR by default. */
function issueCreditNote(overrides: Partial<CallableInput<'issueCreditNote'>> = {}) {
  return company.dispatcher.call('issueCreditNote', {
    invoiceId,
    creditNoteId,
    lineIds: lineIds.slice(0, 1),
    reason: 'Delivered a day late',
    isBillableAgain: false,
    ...overrides,
  });
}

describe('for an issued client invoice', () => {
  beforeEach(() => issueInvoice());

  it('lowers the amount due by one line, once for a replay', async () => {
    await issueCreditNote();
    await issueCreditNote();

    expect(await readInvoice(invoiceId)).toMatchObject({ status: 'issued', dueCents: 12_100 });
  });

  it('settles the invoice when every line is credited', async () => {
    await issueCreditNote({ lineIds });

    expect(await readInvoice(invoiceId)).toMatchObject({ status: 'credited', dueCents: 0 });
  });

  it('owes a refund once the invoice is paid', async () => {
    await company.dispatcher.call('markInvoicePaid', { invoiceId });

    await issueCreditNote();

    expect(await readInvoice(creditNoteId)).toMatchObject({ status: 'issued', dueCents: -24_200 });
  });

  it('emails the note under the next number', async () => {
    await issueCreditNote();

    const { subject } = await waitForEmail(company.clientAdmin.email, 'Credit note');

    expect(subject).toMatch(/Credit note \d{4}-0002$/);
  });

  it.each([
    [true, [{ totalCents: 24_200 }]],
    [false, []],
  ])('with isBillableAgain %s leaves the drafts %j', async (isBillableAgain, expectedDrafts) => {
    await issueCreditNote({ isBillableAgain });

    expect(await generateDrafts(company, { kind: 'client' })).toMatchObject(expectedDrafts);
  });

  it('refuses a line that is already credited', async () => {
    await issueCreditNote();

    await expect(issueCreditNote({ creditNoteId: randomUUID() })).rejects.toMatchObject({
      code: 'credit_line_unavailable',
    });
  });

  it('refuses a retry with other lines', async () => {
    await issueCreditNote();

    await expect(issueCreditNote({ lineIds })).rejects.toMatchObject({
      code: 'credit_note_exists',
    });
  });

  it('makes markInvoicePaid refuse the amount that was due before', async () => {
    await issueCreditNote();

    await expect(company.dispatcher.call('markInvoicePaid', { invoiceId })).rejects.toMatchObject({
      code: 'revision_conflict',
    });
  });
});

test('refuses a draft', async () => {
  await expect(issueCreditNote()).rejects.toMatchObject({ code: 'invoice_not_issued' });
});

test('refuses to credit more than a discounted invoice charged', async () => {
  const discount = {
    sourceId: 'discount',
    description: 'Discount',
    amountCents: -5000,
    isTaxable: true,
  };
  await company.dispatcher.call('saveManualLine', { invoiceId, ...discount });
  await issueInvoice(1);

  await expect(issueCreditNote({ lineIds })).rejects.toMatchObject({
    code: 'credit_amount_invalid',
  });
});

test('credits a driver invoice in the drivers’ sequence', async () => {
  const [draft] = await generateDrafts(company);
  invoiceId = draft!.id;
  await issueInvoice();

  await issueCreditNote();

  expect(await readInvoice(creditNoteId)).toMatchObject({
    invoiceNumber: 'INV-0002',
    totalCents: -15_000,
  });
});
