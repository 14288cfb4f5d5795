import { createMemoryStorage } from '@/dev/fakes/createMemoryStorage';
import { buildMission } from '@/test/support/builders';
import { queryMission } from '../queries/missionQueries';
import { createQueryCache } from './createQueryCache';

const QUERY = queryMission('mission-1');
const MISSIONS = [buildMission()];
const LARGE_MISSION = buildMission({ notes: 'x'.repeat(500_000) });

async function createFilledCache() {
  const storage = createMemoryStorage();
  const cache = createQueryCache(storage);
  await cache.writeResult('user-1', QUERY, MISSIONS);
  return { cache, storage };
}

async function createOverfullCache() {
  const { cache, storage } = await createFilledCache();
  for (let index = 0; index < 12; index++) {
    await cache.writeResult('user-1', queryMission(`large-${index}`), [LARGE_MISSION]);
  }
  return { cache, storage };
}

test('a stored result is read back', async () => {
  const { cache } = await createFilledCache();

  expect(await cache.readResult('user-1', QUERY)).toEqual({
    documents: MISSIONS,
    isPartial: false,
  });
});

test('one user’s result is a miss for another', async () => {
  const { cache } = await createFilledCache();

  expect(await cache.readResult('user-2', QUERY)).toBeUndefined();
});

test('a truncated entry is a miss', async () => {
  const { cache, storage } = await createFilledCache();
  storage.values.forEach((json, key) => storage.values.set(key, json.slice(0, 50)));

  expect(await cache.readResult('user-1', QUERY)).toBeUndefined();
});

test('an oversized result is stored in part, and marked', async () => {
  const { cache } = await createFilledCache();

  await cache.writeResult('user-1', QUERY, [LARGE_MISSION, LARGE_MISSION]);

  expect(await cache.readResult('user-1', QUERY)).toEqual({
    documents: [LARGE_MISSION],
    isPartial: true,
  });
});

test('eviction bounds the total size', async () => {
  const { cache, storage } = await createOverfullCache();

  await cache.evictResults('user-1', []);

  expect([...storage.values.values()].join('').length).toBeLessThanOrEqual(4_000_000);
});

test('eviction keeps the result of an active query, although it is the oldest', async () => {
  const { cache } = await createOverfullCache();

  await cache.evictResults('user-1', [QUERY]);

  expect(await cache.readResult('user-1', QUERY)).toEqual({
    documents: MISSIONS,
    isPartial: false,
  });
});

test('a truncated entry does not stop eviction', async () => {
  const { cache, storage } = await createFilledCache();
  storage.values.forEach((json, key) => storage.values.set(key, json.slice(0, 50)));

  await expect(cache.evictResults('user-1', [])).resolves.toBeUndefined();
});
