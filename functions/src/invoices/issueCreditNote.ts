import { isDeepStrictEqual } from 'node:util';
import {
  AppError,
  applyCreditNote,
  createCalendarDateFormat,
  getCreditLineFields,
  getLineId,
  getUncreditedCents,
  listCreditableLines,
  type Invoice,
  type InvoiceLine,
  type ParsedCallableInput,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { ensureIssuedPdf, PDF_FUNCTION_OPTIONS } from './invoicePdfStore';
import { storeIssuedInvoice } from './invoiceStatus';
import {
  findInvoice,
  requireIssueFields,
  requireManagedInvoice,
  storeInvoice,
} from './invoiceStore';
import { setSourceInvoiceId } from './lineSources';

type CreditRequest = ParsedCallableInput<'issueCreditNote'>;

/** An issued credit note never changes, so a retry with another payload is refused. */
function assertSameRequest({ id, credit, lines }: Invoice, request: CreditRequest): void {
  const isSameRequest =
    credit?.invoiceId === request.invoiceId &&
    credit.reason === request.reason &&
    credit.isBillableAgain === request.isBillableAgain &&
    isDeepStrictEqual(new Set(lines.map(getLineId)), new Set(request.lineIds));
  if (!isSameRequest) throw new AppError('credit_note_exists', `Invoice ${id} already exists.`);
}

function requireCreditableLines(invoice: Invoice, lineIds: readonly string[]): InvoiceLine[] {
  const requestedIds = new Set(lineIds);
  const lines = listCreditableLines(invoice).filter((line) => requestedIds.has(getLineId(line)));
  if (lines.length === requestedIds.size) return lines;
  const message = `Only ${lines.length} of ${requestedIds.size} lineIds can be credited.`;
  throw new AppError('credit_line_unavailable', message);
}

/** Its period is the day of issue, so that it never changes the export of a finished month. */
function buildCreditNote(
  invoice: Invoice,
  lines: readonly InvoiceLine[],
  noteFields: Pick<Invoice, 'id' | 'credit'>,
): Invoice {
  const createdAt = Date.now();
  const today = createCalendarDateFormat(invoice.timeZone).format(createdAt);
  return {
    ...invoice,
    ...(invoice.kind === 'client' && { remindedAt: null }),
    ...getCreditLineFields(invoice, lines),
    ...noteFields,
    revision: 0,
    lastEdit: null,
    // A paid invoice is owed a refund. From an unpaid one, the note is deducted.
    status: invoice.status === 'paid' ? 'issued' : 'credited',
    periodStart: today,
    periodEnd: today,
    creditedLineIds: [],
    creditNotes: [],
    pdfKey: null,
    createdAt,
    paidAt: null,
  };
}

export const issueCreditNote = defineCallable(
  'issueCreditNote',
  async (request, { userId }) => {
    const issuedNote = await firestore.runTransaction(async (transaction) => {
      const { invoice } = await requireManagedInvoice(request.invoiceId, userId, transaction);
      const { invoiceId, reason, isBillableAgain } = request;
      const credit = { invoiceId, ...requireIssueFields(invoice), reason, isBillableAgain };
      const existingNote = await findInvoice(request.creditNoteId, transaction);
      if (existingNote) {
        assertSameRequest(existingNote, request);
        return existingNote;
      }

      const lines = requireCreditableLines(invoice, request.lineIds);
      const unnumberedNote = buildCreditNote(invoice, lines, { id: request.creditNoteId, credit });
      const creditCents = -unnumberedNote.totalCents;
      // A discount line could otherwise turn the note into a charge, or the invoice into a debt.
      if (creditCents < 0 || creditCents > getUncreditedCents(invoice)) {
        const message = `A credit of ${creditCents} cents is out of range.`;
        throw new AppError('credit_amount_invalid', message);
      }

      const creditNote = await storeIssuedInvoice(transaction, unnumberedNote);
      storeInvoice(transaction, applyCreditNote(invoice, creditNote));
      if (isBillableAgain) setSourceInvoiceId(transaction, invoice.kind, lines, null);
      return creditNote;
    });
    await ensureIssuedPdf(issuedNote);
  },
  PDF_FUNCTION_OPTIONS,
);
