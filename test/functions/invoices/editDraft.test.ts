import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { getLineId } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  createSampleDraft,
  generateDrafts,
  readInvoice,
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

function removeLine(kind: 'fee' | 'expense', sourceId: string) {
  const lineId = getLineId({ kind, sourceId });
  return company.dispatcher.call('removeInvoiceLine', { invoiceId, lineId });
}

function addFee(sourceId: string) {
  const lineIds = [getLineId({ kind: 'fee', sourceId })];
  return company.dispatcher.call('addInvoiceLines', { invoiceId, lineIds });
}

function correctPrice(reason = 'Waited at pickup') {
  const correction = { invoiceId, missionId, priceCents: 18_000, reason };
  return company.dispatcher.call('correctInvoicePrice', correction);
}

function deleteDraft() {
  return company.dispatcher.call('deleteInvoice', { invoiceId });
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

    expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 20_000 });
  });

  it('requires a reason', async () => {
    await expect(correctPrice(' ')).rejects.toMatchObject({ field: 'reason' });
  });

  it('becomes the mission’s price when the invoice is issued', async () => {
    await correctPrice();

    await company.dispatcher.call('issueInvoice', { invoiceId });

    expect(await readStoredDocument('missionPrices', missionId)).toMatchObject({
      priceCents: 18_000,
    });
  });
});

describe('deleteInvoice', () => {
  it('makes every line billable again, at the agreed price', async () => {
    await correctPrice();

    await deleteDraft();

    expect(await generateDrafts(company)).toMatchObject([{ totalCents: 17_000 }]);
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
  ['deleteInvoice', deleteDraft],
])('%s refuses an issued invoice', async (_name, editInvoice) => {
  await company.dispatcher.call('issueInvoice', { invoiceId });

  await expect(editInvoice()).rejects.toMatchObject({ code: 'invoice_not_draft' });
});
