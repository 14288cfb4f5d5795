import { AppError, correctFeeLine } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { editDraftLines } from './editDraftLines';

/** Changes only the draft. The mission's own price follows when the invoice is issued. */
export const correctInvoicePrice = defineCallable(
  'correctInvoicePrice',
  ({ invoiceId, missionId, ...correction }, { userId }) =>
    editDraftLines(invoiceId, userId, ({ lines, missionIds }) => {
      if (!missionIds.includes(missionId)) {
        throw new AppError('not_found', `Invoice ${invoiceId} has no fee for ${missionId}.`);
      }
      return lines.map((line) =>
        line.kind === 'fee' && line.missionId === missionId
          ? correctFeeLine(line, correction)
          : line,
      );
    }),
);
