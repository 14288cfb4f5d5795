import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { getAttentionReasons, HOUR_MS } from '@/domain';
import { createTestCompany, storeMission } from '@/test/support/emulator/createTestCompany';

test('a snoozed reason is hidden for an hour', async () => {
  const company = await createTestCompany();
  const { id } = await storeMission(company, { status: 'picked_up', deadline: Date.now() - 1 });

  await company.dispatcher.call('snoozeAttention', { missionId: id, reason: 'late' });

  const mission = (await readStoredDocument('missions', id))!;
  const getReasonsAt = (now: number) =>
    getAttentionReasons(mission, { now, staleTimes: {}, signatures: [], pendingPhotos: [] });
  expect([getReasonsAt(Date.now()), getReasonsAt(Date.now() + HOUR_MS)]).toEqual([[], ['late']]);
});
