import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { getLineId, type CallableInput } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  createSampleDraft,
  generateDrafts,
  readInvoice,
  readInvoiceCommand,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';

let company: TestCompany;
let invoiceId: string;
let missionId: string;
let expenseId: string;
beforeEach(async () => {
  company = await createTestCompany();
  ({ invoiceId, missionId, expenseId } = await createSampleDraft(company));
});

async function removeLine(kind: 'fee' | 'expense', sourceId: string) {
  const lineId = getLineId({ kind, sourceId });
  return company.dispatcher.call('removeInvoiceLine', {
    ...(await readInvoiceCommand(invoiceId)),
    lineId,
  });
}

async function addFee(sourceId: string) {
  const lineIds = [getLineId({ kind: 'fee', sourceId })];
  return company.dispatcher.call('addInvoiceLines', {
    ...(await readInvoiceCommand(invoiceId)),
    lineIds,
  });
}

function correctPrice(overrides: Partial<CallableInput<'correctInvoicePrice'>> = {}) {
  const lineId = getLineId({ kind: 'fee', sourceId: missionId });
  const correction = { invoiceId, lineId, priceCents: 20_000, reason: 'Waited at pickup' };
  return company.dispatcher.call('correctInvoicePrice', { ...correction, ...overrides });
}

function saveManualLine(overrides: Partial<CallableInput<'saveManualLine'>> = {}) {
  const line = {
    sourceId: 'bonus',
    description: 'Weekend bonus',
    amountCents: 2500,
    isTaxable: true,
  };
  return company.dispatcher.call('saveManualLine', { invoiceId, ...line, ...overrides });
}

function deleteDraft(expectedRevision = 0) {
  return company.dispatcher.call('deleteInvoice', { invoiceId, expectedRevision });
}

function storeOlderMission() {
  return storeEndedMission(company, { endedAt: Date.parse('2026-02-10T12:00Z') });
}

describe('removeInvoiceLine', () => {
  it('recalculates the total, once for a replay', async () => {
    await removeLine('expense', expenseId);
    await removeLine('expense', expenseId);

    expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 15_000 });
  });

  it('makes the line billable again', async () => {
    await removeLine('fee', missionId);

    expect(await generateDrafts(company)).toMatchObject([{ totalCents: 15_000 }]);
  });

  it('refuses the last line', async () => {
    await removeLine('expense', expenseId);

    await expect(removeLine('fee', missionId)).rejects.toMatchObject({ code: 'invoice_empty' });
  });
});

describe('correctInvoicePrice', () => {
  it('recalculates the total', async () => {
    await correctPrice();

    expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 22_000 });
  });

  it('requires a reason', async () => {
    await expect(correctPrice({ reason: ' ' })).rejects.toMatchObject({ field: 'reason' });
  });

  it('becomes the mission’s price', async () => {
    await correctPrice();

    expect(await readStoredDocument('missionPrices', missionId)).toMatchObject({
      priceCents: 20_000,
    });
  });

  it('follows a removed line to the next invoice', async () => {
    await correctPrice();
    await removeLine('fee', missionId);

    const [nextDraft] = await generateDrafts(company);

    expect(nextDraft!.lines).toMatchObject([
      { amountCents: 20_000, correction: { originalAmountCents: 15_000 } },
    ]);
  });

  it('refuses to overwrite a change that its sender has not seen', async () => {
    await correctPrice();

    await expect(correctPrice({ priceCents: 16_000 })).rejects.toMatchObject({
      code: 'revision_conflict',
    });
  });
});

describe('saveManualLine', () => {
  it.each([
    [2500, 19_500],
    [-2500, 14_500],
  ])('adds %i cents to the total', async (amountCents, totalCents) => {
    await saveManualLine({ amountCents });

    expect(await readInvoice(invoiceId)).toMatchObject({ totalCents });
  });

  it('stores a corrected retry as the same line', async () => {
    await saveManualLine({ commandId: 'form-1', attemptNumber: 1 });

    await saveManualLine({ commandId: 'form-1', attemptNumber: 2, amountCents: 3000 });

    expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 20_000 });
  });

  it('keeps the revision when nothing changes', async () => {
    await saveManualLine();

    await saveManualLine({ expectedRevision: 1 });

    expect(await readInvoice(invoiceId)).toMatchObject({ revision: 1 });
  });
});

describe('deleteInvoice', () => {
  it('makes every line billable again, at its corrected price', async () => {
    await correctPrice();

    await deleteDraft(1);

    expect(await generateDrafts(company)).toMatchObject([{ totalCents: 22_000 }]);
  });

  it('refuses a draft that changed after its sender saw it', async () => {
    await saveManualLine();

    await expect(deleteDraft(0)).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  it('accepts a replay', async () => {
    await deleteDraft();

    await expect(deleteDraft()).resolves.toBeNull();
  });
});

describe('listUninvoicedLines', () => {
  it('lists older work, but neither later work nor another currency', async () => {
    const olderMission = await storeOlderMission();
    await storeExpense(olderMission, { currency: 'PLN' });
    await storeEndedMission(company, { endedAt: Date.parse('2026-04-10T12:00Z') });

    const { lines } = await company.dispatcher.call('listUninvoicedLines', { invoiceId });

    expect(lines).toMatchObject([{ kind: 'fee', missionId: olderMission.id }]);
  });
});

describe('addInvoiceLines', () => {
  it('allows an expense without a receipt, and marks its line', async () => {
    const { id } = await storeExpense(await storeOlderMission(), {}, 'failed');
    const { heldLineIds } = await company.dispatcher.call('listUninvoicedLines', { invoiceId });

    await company.dispatcher.call('addInvoiceLines', { invoiceId, lineIds: heldLineIds });

    expect((await readInvoice(invoiceId)).lines).toContainEqual(
      expect.objectContaining({ sourceId: id, isReceiptMissing: true }),
    );
  });

  it('adds an older mission, once for a replay', async () => {
    const { id } = await storeOlderMission();

    await addFee(id);
    await addFee(id);

    expect(await readInvoice(invoiceId)).toMatchObject({ missionIds: [id, missionId] });
  });

  it('refuses a mission that is on another invoice', async () => {
    const { id } = await storeOlderMission();
    await generateDrafts(company, { periodStart: '2026-02-01' });

    await expect(addFee(id)).rejects.toMatchObject({ code: 'invoice_line_unavailable' });
  });
});

test.each([
  ['removeInvoiceLine', () => removeLine('expense', expenseId)],
  ['addInvoiceLines', () => addFee(missionId)],
  ['correctInvoicePrice', () => correctPrice()],
  ['saveManualLine', () => saveManualLine()],
  ['deleteInvoice', () => deleteDraft()],
])('%s refuses an issued invoice', async (_name, editInvoice) => {
  await company.dispatcher.call('issueInvoice', { invoiceId });

  await expect(editInvoice()).rejects.toMatchObject({ code: 'invoice_not_draft' });
});
