import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { ALL_MISSIONS, queryMissions } from '@/src/store/queries/missionListQueries';
import { createTestCompany, storeMission } from '@/test/support/emulator/createTestCompany';

test('missions with version 1 search keys are found by name once every page is migrated', async () => {
  const company = await createTestCompany();
  const organizationId = company.logisticsOrg.id;
  const mission = await storeMission(company, { status: 'completed', searchKeys: ['kr1001'] });
  const copies = Array.from({ length: 220 }, (_, index) => ({
    ...mission,
    id: `${mission.id}-${index}`,
  }));
  await storeDocuments('missions', copies);

  const firstPage = await company.dispatcher.call('indexMissions', { organizationId });
  const secondPage = await company.dispatcher.call('indexMissions', { organizationId });

  const owner = { organizationId, organizationKind: 'logistics' } as const;
  const query = { ...queryMissions(owner, { ...ALL_MISSIONS, searchText: 'belvoie' }), limit: 500 };
  expect([firstPage.isDone, secondPage.isDone]).toEqual([false, true]);
  expect(await company.dispatcher.database.countDocuments(query)).toBe(221);
});
