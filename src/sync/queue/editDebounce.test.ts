import {
  advanceTime,
  createFakePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { setMissionStep, updateInspection } from '../actions';
import { selectSaveState } from '../outbox/outboxSelectors';
import { EDIT_DEBOUNCE_MS } from './editDebounce';

async function typeNote(phone: FakePhone, length: number, keystrokeIntervalMs: number) {
  for (let index = 1; index <= length; index += 1) {
    phone.dispatch(updateInspection(MISSION_ID, 'departure', { notes: 'a'.repeat(index) }));
    await advanceTime(keystrokeIntervalMs);
  }
}

function readServerNotes(phone: FakePhone) {
  return phone.server.runQuery({ collection: 'inspections', filters: [], limit: 1 })[0]?.notes;
}

test.each([100, 1000])(
  'a note of 100 keystrokes %i ms apart takes 2 writes',
  async (intervalMs) => {
    const phone = await createFakePhone();

    await typeNote(phone, 100, intervalMs);
    await advanceTime(EDIT_DEBOUNCE_MS);

    expect(phone.services.database.writeDocuments).toHaveBeenCalledTimes(2);
    expect(readServerNotes(phone)).toHaveLength(100);
  },
);

test('a held edit is saved locally at once', async () => {
  const phone = await createFakePhone();

  await typeNote(phone, 3, 0);

  expect(selectSaveState(phone.getState())).toBe('saved');
});

test('the next command releases a held edit', async () => {
  const phone = await createFakePhone();
  await typeNote(phone, 3, 100);

  await phone.runAction(setMissionStep(MISSION_ID, 1));

  expect(readServerNotes(phone)).toBe('aaa');
});
