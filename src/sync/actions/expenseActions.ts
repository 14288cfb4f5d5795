import type { Expense } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import type { DraftKey } from '../outbox/draft';
import { submitDraft } from './draftActions';
import { createPhotoChange, createPhotoDeletion, selectMissionPhotos } from './photoChanges';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';

type ExpenseFields = Pick<Expense, 'category' | 'amountCents' | 'currency' | 'spentAt'>;

function selectExpense(state: RootState, missionId: string, expenseId: string) {
  return selectDriverMission(state, missionId)?.expenses.find(({ id }) => id === expenseId);
}

function selectReceipts(state: RootState, missionId: string, expenseId: string) {
  return selectMissionPhotos(state, missionId).filter((photo) => photo.expenseId === expenseId);
}

/** The draft's newest photo becomes the receipt. With `fields.id`, it edits that expense. */
export function saveExpense(
  draftKey: DraftKey,
  fields: ExpenseFields & { id?: string },
): DriverThunk {
  const { missionId } = draftKey;
  return submitDraft(draftKey, (recordId, captures) => (dispatch, getState) => {
    const id = fields.id ?? recordId;
    const capture = captures.at(-1);
    const receiptPhotoId = capture?.id ?? selectExpense(getState(), missionId, id)?.receiptPhotoId;
    if (!receiptPhotoId) return 'invalid_input';

    const replacedReceipts = selectReceipts(getState(), missionId, id).filter(
      (receipt) => receipt.id !== receiptPhotoId,
    );
    return dispatch(
      queueRecordChanges(missionId, [
        ...(capture ? [createPhotoChange(capture, { angle: 'receipt', expenseId: id })] : []),
        { collection: 'expenses', fields: { ...fields, id, receiptPhotoId } },
        ...replacedReceipts.map(createPhotoDeletion),
      ]),
    );
  });
}

export function deleteExpense(missionId: string, expenseId: string): DriverThunk {
  return (dispatch, getState) => {
    const expense = selectExpense(getState(), missionId, expenseId);
    if (!expense) return null;
    return dispatch(
      queueRecordChanges(missionId, [
        { collection: 'expenses', fields: expense, isDeletion: true },
        ...selectReceipts(getState(), missionId, expenseId).map(createPhotoDeletion),
      ]),
    );
  };
}
