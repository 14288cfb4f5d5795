import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  getExpenseChargeId,
  getLineId,
  INVOICE_COLLECTIONS,
  listCreditableLines,
  toAppErrorData,
  type ErrorCode,
  type Invoice,
  type InvoiceKind,
} from '@/domain';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';
import { BILLING_PERIOD, generateInvoices } from '@/test/support/emulator/invoiceFixtures';

/** It reaches past today, which is the period of a credit note. */
export const WHOLE_PERIOD = { periodStart: '2026-01-01', periodEnd: '2199-12-31' };
const LAST_PERIOD = { periodStart: '2026-02-01', periodEnd: '2026-04-30' };

/** The refusals that a random action may meet. Any other error fails the test. */
const EXPECTED_REFUSALS: ErrorCode[] = ['invoice_empty', 'amount_invoiced'];

interface ActionInput {
  kind: InvoiceKind;
  /** Selects the invoice, line or expense that the action applies to. */
  index: number;
  amountCents: number;
  isAlternative: boolean;
}

type Action = (company: TestCompany, input: ActionInput) => Promise<unknown>;
type InvoiceAction = (
  company: TestCompany,
  invoice: Invoice,
  input: ActionInput,
) => Promise<unknown>;

function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function sortByCreation<Item extends { createdAt: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.createdAt - second.createdAt);
}

function toCommand({ id, revision }: Invoice) {
  return { invoiceId: id, expectedRevision: revision };
}

/** Resolves to the invoices in order of creation. */
export async function readInvoices(
  { logisticsOrg }: TestCompany,
  kind: InvoiceKind,
): Promise<Invoice[]> {
  const invoices = await readStoredDocuments(
    INVOICE_COLLECTIONS[kind],
    'logisticsOrgId',
    logisticsOrg.id,
  );
  return sortByCreation(invoices);
}

/** Applies `action` to one of the invoices that `isEligible` accepts, if there is any. */
function forInvoice(isEligible: (invoice: Invoice) => boolean, action: InvoiceAction): Action {
  return async (company, input) => {
    const invoices = await readInvoices(company, input.kind);
    const invoice = selectItem(invoices.filter(isEligible), input.index);
    if (invoice) await action(company, invoice, input);
  };
}

function forDraft(action: InvoiceAction): Action {
  return forInvoice(({ status }) => status === 'draft', action);
}

/** Rejects the expense, or else adjusts and rebills it. */
const reviewExpense: Action = async ({ dispatcher, logisticsOrg }, input) => {
  const reviews = await readStoredDocuments('expenseReviews', 'logisticsOrgId', logisticsOrg.id);
  const review = selectItem(sortByCreation(reviews), input.index);
  if (!review) return;
  const charge = await readStoredDocument('clientCharges', getExpenseChargeId(review.id));
  await dispatcher.call('reviewExpense', {
    missionId: review.missionId,
    expenseId: review.id,
    expectedAmountCents: review.approvedAmountCents,
    expectedRebilledCents: charge?.amountCents ?? null,
    approvedAmountCents: input.isAlternative ? 0 : 1 + Math.floor(review.approvedAmountCents / 3),
    rebilledCents: input.amountCents,
    reason: 'Checked against the receipt',
  });
};

const ACTIONS = {
  reviewExpense,
  generate: (company, { kind, isAlternative }) =>
    generateInvoices(company, {
      kind,
      ...BILLING_PERIOD,
      ...(isAlternative && { periodEnd: '2026-03-15' }),
    }),
  removeLine: forDraft(({ dispatcher }, draft, { index }) => {
    const lineId = getLineId(selectItem(draft.lines, index)!);
    return dispatcher.call('removeInvoiceLine', { ...toCommand(draft), lineId });
  }),
  addLines: forDraft(async ({ dispatcher }, draft) => {
    const { lines } = await dispatcher.call('listUninvoicedLines', { invoiceId: draft.id });
    const lineIds = lines.map(getLineId);
    if (lines.length > 0)
      await dispatcher.call('addInvoiceLines', { ...toCommand(draft), lineIds });
  }),
  correctPrice: forDraft(async ({ dispatcher }, draft, { index, amountCents }) => {
    const line = selectItem(
      draft.lines.filter(({ kind }) => kind === 'fee'),
      index,
    );
    if (!line) return;
    const correction = { lineId: getLineId(line), priceCents: amountCents, reason: 'Detour' };
    await dispatcher.call('correctInvoicePrice', { ...toCommand(draft), ...correction });
  }),
  addManualLine: forDraft(({ dispatcher }, draft, { amountCents, isAlternative }) => {
    const line = {
      sourceId: randomUUID(),
      description: 'Extra',
      amountCents,
      isTaxable: isAlternative,
    };
    return dispatcher.call('saveManualLine', { ...toCommand(draft), ...line });
  }),
  deleteDraft: forDraft(({ dispatcher }, draft) =>
    dispatcher.call('deleteInvoice', toCommand(draft)),
  ),
  issue: forDraft(({ dispatcher }, draft) => dispatcher.call('issueInvoice', toCommand(draft))),
  markPaid: forInvoice(
    ({ status }) => status === 'issued',
    ({ dispatcher }, invoice) => dispatcher.call('markInvoicePaid', toCommand(invoice)),
  ),
  credit: forInvoice(
    (invoice) => listCreditableLines(invoice).length > 0,
    ({ dispatcher }, invoice, { amountCents, isAlternative }) => {
      const lineIds = listCreditableLines(invoice).map(getLineId);
      return dispatcher.call('issueCreditNote', {
        invoiceId: invoice.id,
        creditNoteId: randomUUID(),
        lineIds: lineIds.slice(amountCents % lineIds.length),
        reason: 'Agreed by phone',
        isBillableAgain: isAlternative,
      });
    },
  ),
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

/** These are drawn more often, so that most runs reach issued and credited invoices. */
const FREQUENT_ACTIONS: ActionName[] = ['generate', 'generate', 'issue', 'credit', 'reviewExpense'];

export const actionArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[]), ...FREQUENT_ACTIONS),
  kind: fc.constantFrom<InvoiceKind>('driver', 'client'),
  index: fc.nat(100),
  amountCents: fc.integer({ min: 1, max: 50_000 }),
  isAlternative: fc.boolean(),
});

export async function runAction(company: TestCompany, action: ActionInput & { name: ActionName }) {
  try {
    await ACTIONS[action.name](company, action);
  } catch (error) {
    if (!EXPECTED_REFUSALS.includes(toAppErrorData(error).code)) throw error;
  }
}

/** Drafts whatever is left, and issues every draft. */
export async function finishInvoicing(company: TestCompany, kind: InvoiceKind): Promise<void> {
  await generateInvoices(company, { kind, ...LAST_PERIOD });
  for (const invoice of await readInvoices(company, kind)) {
    if (invoice.status === 'draft')
      await company.dispatcher.call('issueInvoice', toCommand(invoice));
  }
}
