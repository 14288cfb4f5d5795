import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { createNodeMediaStore } from '@/dev/emulators/createNodeMediaStore';
import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import {
  AppError,
  getConditionReportKey,
  getInvoicePdfKey,
  getPhotoKey,
  type Invoice,
  type Mission,
} from '@/domain';
import {
  createTestCallers,
  listAllowedCallers,
  storeReassignedMission,
  type CallerKind,
  type TestCallers,
} from '@/test/support/emulator/createTestCallers';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { buildInvoice } from '@/test/support/invoiceBuilders';
import { storePhoto, storeUploadedPhoto } from './mediaFixtures';
import { serverMediaStore } from './serverMediaStore';

let callers: TestCallers;
let mission: Mission;

beforeAll(async () => {
  callers = await createTestCallers();
  mission = await storeReassignedMission(callers);
});

/** Sends a signed-out user's request too, so that the refusal is the server's. */
function createStore({ auth }: TestUser) {
  return createNodeMediaStore(async () => ((await auth.getUserId()) ? auth.getIdToken() : ''));
}

function listDownloaders(key: string) {
  return listAllowedCallers(callers, async (user) => {
    const response = await fetch(await createStore(user).getUrl(key));
    if (!response.ok) throw new AppError((await response.json()).code, `GET ${key} failed.`);
  });
}

describe.each<[CallerKind, CallerKind[]]>([
  ['driver', ['driver']],
  ['replacedDriver', ['replacedDriver']],
  ['removedDriver', []],
])('the file of a photo that %s owns', (owner, expectedWriters) => {
  let key: string;

  beforeEach(async () => {
    key = getPhotoKey(await storePhoto(mission, callers.users[owner]));
  });

  it('is uploaded only by an owner who is still a member', async () => {
    const file = getSamplePhotoFile('front');

    const writers = await listAllowedCallers(callers, (user) => createStore(user).put(key, file));

    expect(writers).toEqual(expectedWriters);
  });

  it('is removed only by an owner who is still a member', async () => {
    const writers = await listAllowedCallers(callers, (user) => createStore(user).remove(key));

    expect(writers).toEqual(expectedWriters);
  });
});

it.each<[CallerKind, CallerKind[]]>([
  ['driver', ['dispatcher', 'driver', 'client', 'clientAdmin']],
  ['replacedDriver', ['dispatcher', 'driver', 'replacedDriver', 'client', 'clientAdmin']],
])('serves a photo that %s owns only to %j', async (owner, expectedReaders) => {
  const photo = await storeUploadedPhoto(mission, callers.users[owner]);

  expect(await listDownloaders(getPhotoKey(photo, 'thumbnail'))).toEqual(expectedReaders);
});

it('serves a problem’s photo to no client', async () => {
  const photo = await storeUploadedPhoto(mission, callers.users.driver, { angle: 'problem' });

  expect(await listDownloaders(getPhotoKey(photo))).toEqual(['dispatcher', 'driver']);
});

it('serves a version 1 report, which prints problem notes, to nobody', async () => {
  const key = `missions/${mission.id}/condition-report.pdf`;
  await serverMediaStore.put(key, Buffer.from('%PDF-1.3'));

  expect(await listDownloaders(key)).toEqual([]);
});

it('serves the condition report only to those who read every photo', async () => {
  const key = getConditionReportKey(mission.id);
  await serverMediaStore.put(key, Buffer.from('%PDF-1.3'));

  expect(await listDownloaders(key)).toEqual(['dispatcher', 'driver', 'client', 'clientAdmin']);
});

it.each<[Invoice['status'], CallerKind, CallerKind[]]>([
  ['draft', 'driver', ['dispatcher']],
  ['issued', 'driver', ['dispatcher', 'driver']],
  ['paid', 'removedDriver', ['dispatcher', 'removedDriver']],
])('serves the %s invoice of %s only to %j', async (status, driver, expectedReaders) => {
  const invoice = buildInvoice({
    id: randomUUID(),
    logisticsOrgId: mission.logisticsOrgId,
    driverId: callers.users[driver].id,
    status,
  });
  await storeDocuments('invoices', [invoice]);
  await serverMediaStore.put(getInvoicePdfKey(invoice.id), Buffer.from('%PDF-1.3'));

  expect(await listDownloaders(getInvoicePdfKey(invoice.id))).toEqual(expectedReaders);
});
