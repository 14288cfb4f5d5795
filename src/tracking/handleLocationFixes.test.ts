import { encodeRoute, SECOND_MS } from '@/domain';
import { queryMissionProgress } from '@/src/store/queries/missionQueries';
import { writeTrackingTarget } from '@/src/sync/track/trackingTarget';
import { buildFixes } from '@/test/support/driver/buildFixes';
import { advanceTime, createError } from '@/test/support/driver/createFakePhone';
import { createFakeCoreServices } from '@/test/support/fakes/createFakeCoreServices';
import { handleLocationFixes } from './handleLocationFixes';

/** The services of a background task that runs without the app. */
async function createTaskServices() {
  const services = createFakeCoreServices();
  services.auth.userId.setValue('driver-1');
  await writeTrackingTarget(services.storage, {
    userId: 'driver-1',
    missionId: 'mission-1',
    trackingStatus: 'background',
  });
  const countPoints = () =>
    services.database.runQuery({ collection: 'trackPoints', filters: [], limit: Infinity }).length;
  return { services, countPoints };
}

test('stores nothing while no mission is tracked', async () => {
  const services = createFakeCoreServices();

  await handleLocationFixes(services, buildFixes(3));

  expect(services.storage.values.size).toBe(0);
});

test('sends the position, the route and the distance', async () => {
  const { services } = await createTaskServices();
  const fixes = buildFixes(3);

  await handleLocationFixes(services, fixes);

  expect(services.database.runQuery(queryMissionProgress('mission-1'))).toMatchObject([
    {
      trackingStatus: 'background',
      lastPoint: { recordedAt: fixes[2]?.recordedAt },
      routePolyline: encodeRoute(fixes),
      distanceMeters: expect.closeTo(260, -1),
    },
  ]);
});

async function sendSecondFixAfter(seconds: number) {
  const task = await createTaskServices();
  await handleLocationFixes(task.services, buildFixes(1));
  await advanceTime(seconds * SECOND_MS);
  await handleLocationFixes(task.services, buildFixes(1, 1));
  return task;
}

test.each([
  { seconds: 11, fixIndex: 0 },
  { seconds: 12, fixIndex: 1 },
])(
  '$seconds s after a send, the server’s position is fix $fixIndex',
  async ({ seconds, fixIndex }) => {
    const { services } = await sendSecondFixAfter(seconds);

    const [progress] = services.database.runQuery(queryMissionProgress('mission-1'));
    expect(progress?.lastPoint?.recordedAt).toBe(buildFixes(2)[fixIndex]?.recordedAt);
  },
);

test.each([
  { seconds: 59, expectedCount: 1 },
  { seconds: 60, expectedCount: 2 },
])(
  '$seconds s after a batch, the server has $expectedCount points',
  async ({ seconds, expectedCount }) => {
    const { countPoints } = await sendSecondFixAfter(seconds);

    expect(countPoints()).toBe(expectedCount);
  },
);

test('sends nothing as another user', async () => {
  const { services, countPoints } = await createTaskServices();
  services.auth.userId.setValue('driver-2');

  await handleLocationFixes(services, buildFixes(3));

  expect(countPoints()).toBe(0);
});

test('20,000 points recorded offline are stored in small values and all arrive', async () => {
  const { services, countPoints } = await createTaskServices();
  jest.spyOn(services.database, 'writeDocuments').mockRejectedValueOnce(createError('network'));
  await handleLocationFixes(services, buildFixes(20_000));
  const valueLengths = [...services.storage.values.values()].map((value) => value.length);
  await advanceTime(12 * SECOND_MS);

  await handleLocationFixes(services, []);

  expect(Math.max(...valueLengths)).toBeLessThan(10_000);
  expect(countPoints()).toBe(20_000);
});
