import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import { discardQueueItem, retryQueueItem, updateInspection } from '@/src/sync/actions';
import { buildInspection } from '../support/builders';
import { addExpense } from '../support/driver/driverSteps';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { createEmulatorPhone, type EmulatorPhone } from './support/createEmulatorPhone';

let company: TestCompany;
let phone: EmulatorPhone;

beforeAll(async () => {
  company = await createTestCompany();
});
beforeEach(async () => {
  phone = await createEmulatorPhone(company);
});
afterEach(() => void phone.stopApp());

/** Reconnects, and resolves to the first item whose refusal a snapshot has explained. */
async function reconnectAndGetRefusal() {
  phone.network.isNetworkConnected.setValue(true);
  await phone.runQueues();
  return phone.waitForSnapshot(() =>
    phone.getQueueItems().find((item) => item.errorCode !== 'permission_denied'),
  );
}

async function readNotes(missionId: string) {
  const [inspection] = await readStoredDocuments('inspections', 'missionId', missionId);
  return inspection?.notes;
}

describe('an expense of a mission that was completed on another phone', () => {
  async function sendLateExpense() {
    const mission = await phone.receiveMission({ status: 'delivered' });
    phone.network.isNetworkConnected.setValue(false);
    await phone.dispatch(addExpense(mission.id));
    await storeDocuments('missions', [{ ...mission, status: 'completed' }]);
    return reconnectAndGetRefusal();
  }

  test('is refused as locked', async () => {
    expect((await sendLateExpense()).errorCode).toBe('record_expense_locked');
  });

  test('is discarded together with its receipt', async () => {
    phone.dispatch(discardQueueItem(await sendLateExpense()));

    expect(phone.getQueueItems()).toEqual([]);
  });
});

describe('an edit of an inspection that another phone has changed', () => {
  async function sendOutdatedEdit() {
    const { id: missionId } = await phone.receiveMission();
    phone.network.isNetworkConnected.setValue(false);
    phone.dispatch(updateInspection(missionId, 'departure', { notes: 'This phone' }));
    const ownerId = company.driver.id;
    await storeDocuments('inspections', [buildInspection({ missionId, ownerId, revision: 5 })]);
    return reconnectAndGetRefusal();
  }

  test('is refused as outdated', async () => {
    expect((await sendOutdatedEdit()).errorCode).toBe('record_outdated');
  });

  test('replaces the other phone’s version on Retry', async () => {
    const item = await sendOutdatedEdit();

    phone.dispatch(retryQueueItem(item));
    await phone.runQueues();

    expect(await readNotes(item.mission!.id)).toBe('This phone');
  });
});

test('a request that arrives after its timeout does not undo a later edit', async () => {
  const { id } = await phone.receiveMission();
  phone.network.faults.push('delayed');
  for (const notes of ['Earlier', 'Later']) {
    phone.dispatch(updateInspection(id, 'departure', { notes }));
    await phone.runQueues();
  }

  await phone.network.deliverDelayedRequests();

  expect(await readNotes(id)).toBe('Later');
});
