import { MINUTE_MS, SECOND_MS } from '@/domain';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from '@/src/services/runWithTimeout';
import { selectIsOffline } from '@/src/store/connectivity/connectivitySlice';
import { queryExpenses, queryInspections } from '@/src/store/queries/missionQueries';
import { buildMission } from '@/test/support/builders';
import {
  advanceTime,
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
} from '@/test/support/driver/createFakePhone';
import { addExpense, finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { transitionMission, updateInspection } from '../actions';
import { EDIT_DEBOUNCE_MS } from './editDebounce';

const TWO_OFFERS = [
  buildMission({ status: 'assigned' }),
  buildMission({ id: 'mission-2', status: 'assigned' }),
];

function typeNotes(notes: string) {
  return updateInspection(MISSION_ID, 'departure', { notes });
}

test('transitions queued offline are sent in order', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(finishTransfer(MISSION_ID));

  await phone.setLink(true);

  expect(phone.getSentActions()).toEqual(['pick_up', 'start', 'deliver', 'complete']);
});

test('consecutive writes of a mission go in one batch', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(addExpense(MISSION_ID));
  await phone.runAction(typeNotes('Dent'));

  await phone.setLink(true);

  const { calls } = phone.services.database.writeDocuments.mock;
  expect(calls.map(([writes]) => writes.length)).toEqual([3]);
});

test('unsent edits of one document merge into its newest revision', async () => {
  const phone = await createOfflinePhone();
  for (const notes of ['D', 'De', 'Den']) await phone.runAction(typeNotes(notes));

  await phone.setLink(true);
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(phone.services.database.writeDocuments.mock.calls).toMatchObject([
    [[{ fields: { notes: 'Den', revision: 3 } }]],
  ]);
});

test('an edit made while its document is in flight is sent afterwards', async () => {
  const phone = await createFakePhone();
  phone.services.database.writeDocuments.mockImplementationOnce((writes) => {
    phone.dispatch(typeNotes('Dent'));
    return phone.server.writeDocuments(writes);
  });

  await phone.runAction(typeNotes('Den'));
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(phone.server.runQuery(queryInspections(MISSION_ID))).toMatchObject([{ notes: 'Dent' }]);
});

test('a lost reply leaves one expense', async () => {
  const phone = await createFakePhone();
  phone.services.database.writeDocuments.mockImplementationOnce(async (writes) => {
    await phone.server.writeDocuments(writes);
    throw createError('timeout');
  });

  await phone.runAction(addExpense(MISSION_ID));
  await advanceTime(5 * SECOND_MS);

  expect(phone.getQueueItems()).toEqual([]);
  expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toHaveLength(1);
});

test('a transition is repeated after a restart with the same command id', async () => {
  const phone = await createFakePhone({ missions: TWO_OFFERS });
  phone.services.functions.call.mockRejectedValueOnce(createError('timeout'));
  await phone.runAction(transitionMission(MISSION_ID, 'accept'));

  await phone.restartApp();

  const [firstCall, secondCall] = phone.services.functions.call.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test.each([
  ['is refused', () => Promise.reject(createError('status_changed'))],
  ['hangs', () => new Promise(() => {})],
])('other missions keep syncing when one mission’s command %s', async (_description, respond) => {
  const phone = await createFakePhone({ missions: TWO_OFFERS });
  phone.services.functions.call.mockImplementationOnce(respond);
  await phone.runAction(transitionMission(MISSION_ID, 'accept'));

  await phone.runAction(transitionMission('mission-2', 'accept'));

  expect(phone.getQueueItems()).toMatchObject([{ mission: { id: MISSION_ID } }]);
});

test('failing uploads delay no transition except complete', async () => {
  const phone = await createFakePhone();
  phone.services.mediaStore.put.mockRejectedValue(createError('server'));

  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(finishTransfer(MISSION_ID));

  expect(phone.getSentActions()).toEqual(['pick_up', 'start', 'deliver']);
});

test('an authentication error is retried, not refused', async () => {
  const phone = await createFakePhone();
  phone.services.database.writeDocuments.mockRejectedValueOnce(createError('unauthenticated'));

  await phone.runAction(typeNotes('Dent'));

  expect(phone.getQueueItems()).toMatchObject([{ state: 'retrying' }]);
});

describe('on a link that passes no traffic', () => {
  async function typeOnSilentLink() {
    const phone = await createFakePhone();
    const { database } = phone.services;
    const timeOut = () => runWithTimeout(() => new Promise<never>(() => {}));
    const getDocument = jest.spyOn(database, 'getDocument').mockImplementation(timeOut);
    database.writeDocuments.mockImplementation(timeOut);
    await phone.runAction(typeNotes('Dent'));
    await advanceTime(2 * MINUTE_MS);
    return { phone, getDocument };
  }

  test('the app reports that it is offline', async () => {
    const { phone } = await typeOnSilentLink();

    expect(selectIsOffline(phone.getState())).toBe(true);
  });

  test('the write is sent as soon as traffic passes again', async () => {
    const { phone, getDocument } = await typeOnSilentLink();

    getDocument.mockRestore();
    phone.services.database.writeDocuments.mockImplementation(phone.server.writeDocuments);
    await advanceTime(REQUEST_TIMEOUT_MS + 5 * SECOND_MS);

    expect(phone.getQueueItems()).toEqual([]);
  });
});
