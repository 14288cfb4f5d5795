import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { queryExpenses, queryPhotos } from '@/src/store/queries/missionQueries';
import { buildExpense, buildPhoto } from '@/test/support/builders';
import { createFakePhone, MISSION_ID } from '@/test/support/driver/createFakePhone';
import { EXPENSE_FIELDS } from '@/test/support/driver/driverSteps';
import { addDraftPhoto, updateDraft } from './draftActions';
import { deleteExpense, saveExpense } from './expenseActions';

const DRAFT_KEY = { missionId: MISSION_ID, name: 'expense' };
const SAVED_EXPENSE = {
  expenses: [buildExpense()],
  photos: [buildPhoto({ id: 'receipt-1', angle: 'receipt', expenseId: 'expense-1' })],
};
const takeReceipt = addDraftPhoto(DRAFT_KEY, getSamplePhotoFile('receipt'));

test('a double tap on Save creates one expense', async () => {
  const phone = await createFakePhone();
  await phone.runAction(takeReceipt);
  phone.dispatch(saveExpense(DRAFT_KEY, EXPENSE_FIELDS));

  await phone.runAction(saveExpense(DRAFT_KEY, EXPENSE_FIELDS));

  expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toMatchObject([EXPENSE_FIELDS]);
});

test('an expense without a receipt is refused', async () => {
  const phone = await createFakePhone();
  phone.dispatch(updateDraft(DRAFT_KEY, { amount: '6.50' }));

  expect(phone.dispatch(saveExpense(DRAFT_KEY, EXPENSE_FIELDS))).toBe('invalid_input');
});

test('an edit without a new photo keeps the receipt', async () => {
  const phone = await createFakePhone(SAVED_EXPENSE);
  phone.dispatch(updateDraft(DRAFT_KEY, { amount: '6.50' }));

  await phone.runAction(saveExpense(DRAFT_KEY, { ...EXPENSE_FIELDS, id: 'expense-1' }));

  expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toMatchObject([
    { amountCents: 650, receiptPhotoId: 'receipt-1' },
  ]);
});

test('a new photo replaces the receipt', async () => {
  const phone = await createFakePhone(SAVED_EXPENSE);
  await phone.runAction(takeReceipt);

  await phone.runAction(saveExpense(DRAFT_KEY, { ...EXPENSE_FIELDS, id: 'expense-1' }));

  const { receiptPhotoId } = phone.getMission().expenses[0]!;
  expect(receiptPhotoId).not.toBe('receipt-1');
  expect(phone.server.runQuery(queryPhotos(MISSION_ID))).toMatchObject([{ id: receiptPhotoId }]);
});

test('deleting an expense deletes its receipt', async () => {
  const phone = await createFakePhone(SAVED_EXPENSE);

  await phone.runAction(deleteExpense(MISSION_ID, 'expense-1'));

  expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toEqual([]);
  expect(phone.server.runQuery(queryPhotos(MISSION_ID))).toEqual([]);
});

test.each([
  ['an invoiced', { invoiceId: 'invoice-1' }, 'record_invoiced'],
  ['a former driver’s', { ownerId: 'driver-0' }, 'permission_denied'],
])('%s expense cannot be deleted', async (_description, overrides, expected) => {
  const phone = await createFakePhone({ expenses: [buildExpense(overrides)] });

  expect(phone.dispatch(deleteExpense(MISSION_ID, 'expense-1'))).toBe(expected);
});
