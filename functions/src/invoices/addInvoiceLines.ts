import { AppError, getLineId } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { editDraftLines } from './editDraftLines';
import { lockAvailableLines, setSourceInvoiceId } from './lineSources';
import { listAddableItems } from './listAddableItems';

export const addInvoiceLines = defineCallable(
  'addInvoiceLines',
  ({ invoiceId, lineIds }, { userId }) =>
    editDraftLines(invoiceId, userId, async (draft, transaction) => {
      const requestedIds = new Set(lineIds);
      const addableItems = await listAddableItems(draft);
      const requestedItems = addableItems.filter(({ line }) => requestedIds.has(getLineId(line)));
      const addedLines = await lockAvailableLines(transaction, requestedItems);

      // A requested line that is on the draft already counts, so that a replay succeeds.
      const lines = [...draft.lines, ...addedLines];
      const foundCount = lines.filter((line) => requestedIds.has(getLineId(line))).length;
      if (foundCount < requestedIds.size) {
        const message = `Only ${foundCount} of ${requestedIds.size} lineIds are available.`;
        throw new AppError('invoice_line_unavailable', message);
      }
      setSourceInvoiceId(transaction, addedLines, invoiceId);
      return lines;
    }),
);
