import { getLineId } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { editDraftLines } from './editDraftLines';
import { setSourceInvoiceId } from './lineSources';

export const removeInvoiceLine = defineCallable(
  'removeInvoiceLine',
  ({ invoiceId, lineId }, { userId }) =>
    editDraftLines(invoiceId, userId, ({ lines }, transaction) => {
      const removedLines = lines.filter((line) => getLineId(line) === lineId);
      setSourceInvoiceId(transaction, removedLines, null);
      return lines.filter((line) => !removedLines.includes(line));
    }),
);
