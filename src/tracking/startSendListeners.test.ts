import { SECOND_MS } from '@/domain';
import type { DocumentWrite } from '@/src/services/Database';
import { buildFixes } from '@/test/support/driver/buildFixes';
import {
  advanceTime,
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { handleLocationFixes } from './handleLocationFixes';

async function driveOffline(pointCount: number): Promise<FakePhone> {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  await handleLocationFixes(phone.services, buildFixes(pointCount));
  phone.services.database.writeDocuments.mockClear();
  return phone;
}

function getSentWrites(phone: FakePhone): DocumentWrite[] {
  return phone.services.database.writeDocuments.mock.calls.flatMap(([writes]) => writes);
}

function hangWrites(phone: FakePhone, shouldHang: (write: DocumentWrite) => boolean): void {
  phone.services.database.writeDocuments.mockImplementation((writes) =>
    writes.some(shouldHang) ? new Promise(() => {}) : phone.server.writeDocuments(writes),
  );
}

const isPoint = (write: DocumentWrite) => write.collection === 'trackPoints';
const isPosition = (write: DocumentWrite) => write.fields?.lastPoint !== undefined;

test('with 3,000 points queued, only the newest position is sent, ahead of them', async () => {
  const phone = await driveOffline(3000);

  await phone.setLink(true);
  await advanceTime(12 * SECOND_MS);

  const [first, ...rest] = getSentWrites(phone).filter(
    (write) => isPoint(write) || isPosition(write),
  );
  const [newestFix] = buildFixes(1, 2999);
  expect(first?.fields?.lastPoint).toMatchObject({ recordedAt: newestFix?.recordedAt });
  expect(rest.map((write) => write.collection)).toEqual(Array(3000).fill('trackPoints'));
});

test('uploads wait for the position after a reconnection', async () => {
  const phone = await driveOffline(3);
  hangWrites(phone, isPosition);

  await phone.setLink(true);

  expect(phone.services.mediaStore.put).not.toHaveBeenCalled();
});

test('uploads that an outage interrupted also wait for the position', async () => {
  const phone = await createFakePhone();
  const { mediaStore, network } = phone.services;
  mediaStore.put.mockImplementationOnce(() => {
    network.isNetworkConnected.setValue(false);
    return Promise.reject(createError('network'));
  });
  await phone.runAction(startTransfer(MISSION_ID));
  await handleLocationFixes(phone.services, buildFixes(3));
  hangWrites(phone, isPosition);
  mediaStore.put.mockClear();

  await phone.setLink(true);

  expect(mediaStore.put).not.toHaveBeenCalled();
});

test('points that remain when tracking stops are sent after a restart', async () => {
  const phone = await driveOffline(3);
  await phone.runAction(finishTransfer(MISSION_ID));
  await phone.restartApp();

  await phone.setLink(true);

  expect(getSentWrites(phone).filter(isPoint)).toHaveLength(3);
});

test('complete waits for the remaining points', async () => {
  const phone = await driveOffline(3);
  await phone.runAction(finishTransfer(MISSION_ID));
  hangWrites(phone, isPoint);

  await phone.setLink(true);

  expect(phone.getSentActions()).toEqual(['pick_up', 'start', 'deliver']);
});
