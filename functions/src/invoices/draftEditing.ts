import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  assertRevision,
  correctFeeLine,
  countFittingLines,
  getLineFields,
  getLineId,
  reviseDocument,
  type EditCommand,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { listAddableItems } from './billableItems';
import { removeDraftPdf } from './invoicePdfStore';
import {
  assertDraft,
  findInvoice,
  getInvoiceReference,
  requireManagedInvoice,
  storeInvoice,
} from './invoiceStore';
import {
  lockAvailableLines,
  setSourceInvoiceId,
  storeCorrectedPrices,
  storeSourcePrice,
} from './lineSources';

interface DraftEdit {
  lines: InvoiceLine[];
  /** Writes the changes to the lines' sources. It runs only if the draft changes. */
  updateSources?: () => void;
}

/** Replaces a draft's lines with those of `getEdit`, and recalculates its totals. */
function editDraft(
  { invoiceId, ...command }: EditCommand & { invoiceId: string },
  userId: string,
  getEdit: (draft: Invoice, transaction: Transaction) => DraftEdit | Promise<DraftEdit>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { invoice: draft, editor } = await requireManagedInvoice(invoiceId, userId, transaction);
    assertDraft(draft);

    const { lines, updateSources } = await getEdit(draft, transaction);
    const message = `Invoice ${invoiceId} would have ${lines.length} lines.`;
    if (lines.length === 0) throw new AppError('invoice_empty', message);
    if (countFittingLines(lines) < lines.length) throw new AppError('invoice_full', message);

    const revisedDraft = reviseDocument<Invoice>(
      draft,
      getLineFields(lines, draft),
      command,
      editor,
    );
    if (!revisedDraft) return;
    storeInvoice(transaction, revisedDraft);
    updateSources?.();
  });
}

function releaseLines(transaction: Transaction, { kind }: Invoice, lines: InvoiceLine[]): void {
  storeCorrectedPrices(transaction, kind, lines);
  setSourceInvoiceId(transaction, kind, lines, null);
}

/** Replaces the line that has the id of `newLine`, or else appends `newLine`. */
function upsertLine(lines: readonly InvoiceLine[], newLine: InvoiceLine): InvoiceLine[] {
  const index = lines.findIndex((line) => getLineId(line) === getLineId(newLine));
  return index === -1 ? [...lines, newLine] : lines.with(index, newLine);
}

export const addInvoiceLines = defineCallable('addInvoiceLines', (input, { userId }) =>
  editDraft(input, userId, async (draft, transaction) => {
    const requestedIds = new Set(input.lineIds);
    const addableItems = await listAddableItems(draft);
    const requestedItems = addableItems.filter(({ line }) => requestedIds.has(getLineId(line)));
    const addedLines = await lockAvailableLines(transaction, draft.kind, requestedItems);

    // A requested line that is on the draft already counts, so that a replay succeeds.
    const lines = [...draft.lines, ...addedLines];
    const foundCount = lines.filter((line) => requestedIds.has(getLineId(line))).length;
    if (foundCount < requestedIds.size) {
      const message = `Only ${foundCount} of ${requestedIds.size} lineIds are available.`;
      throw new AppError('invoice_line_unavailable', message);
    }
    return {
      lines,
      updateSources: () => setSourceInvoiceId(transaction, draft.kind, addedLines, draft.id),
    };
  }),
);

export const removeInvoiceLine = defineCallable('removeInvoiceLine', (input, { userId }) =>
  editDraft(input, userId, (draft, transaction) => {
    const removedLines = draft.lines.filter((line) => getLineId(line) === input.lineId);
    return {
      lines: draft.lines.filter((line) => !removedLines.includes(line)),
      updateSources: () => releaseLines(transaction, draft, removedLines),
    };
  }),
);

export const correctInvoicePrice = defineCallable('correctInvoicePrice', (input, { userId }) =>
  editDraft(input, userId, (draft, transaction) => {
    const feeLine = draft.lines.find((line) => getLineId(line) === input.lineId);
    if (feeLine?.kind !== 'fee') {
      throw new AppError('not_found', `Invoice ${draft.id} has no fee line ${input.lineId}.`);
    }
    const correctedLine = correctFeeLine(feeLine, input);
    return {
      lines: upsertLine(draft.lines, correctedLine),
      updateSources: () => storeSourcePrice(transaction, draft.kind, correctedLine),
    };
  }),
);

export const saveManualLine = defineCallable('saveManualLine', (input, { userId }) =>
  editDraft(input, userId, ({ lines, periodEnd }) => {
    const { sourceId, description, amountCents, isTaxable } = input;
    const fields = { sourceId, description, amountCents, isTaxable };
    return { lines: upsertLine(lines, { kind: 'manual', date: periodEnd, ...fields }) };
  }),
);

export const deleteInvoice = defineCallable('deleteInvoice', async (input, { userId }) => {
  await firestore.runTransaction(async (transaction) => {
    const draft = await findInvoice(input.invoiceId, transaction);
    if (!draft) return;
    await requireDispatcher(draft.logisticsOrgId, userId, transaction);
    assertDraft(draft);
    assertRevision(draft, input);

    releaseLines(transaction, draft, draft.lines);
    transaction.delete(getInvoiceReference(draft));
  });
  await removeDraftPdf(input.invoiceId);
});
