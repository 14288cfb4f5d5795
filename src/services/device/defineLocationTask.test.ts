import { defineTask, type TaskManagerError } from 'expo-task-manager';
import type { LocationFix } from '@/domain';
import { defineLocationTask } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function buildLocation(speed: number | null) {
  return { timestamp: 1000.4, coords: { latitude: 50.6, longitude: 3.1, accuracy: 8, speed } };
}

async function runTask(data: unknown, error: TaskManagerError | null = null) {
  const deliveredFixes: LocationFix[] = [];
  defineLocationTask((fixes) => Promise.resolve(void deliveredFixes.push(...fixes)));
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  await executeTask({ data, error, executionInfo: { eventId: 'event-1', taskName } });
  return deliveredFixes;
}

test('a location becomes a fix in km/h and whole milliseconds', async () => {
  const fixes = await runTask({ locations: [buildLocation(10)] });

  expect(fixes).toEqual([
    { lat: 50.6, lng: 3.1, accuracyMeters: 8, speedKmh: 36, recordedAt: 1000 },
  ]);
});

test.each([-1, null])('the unknown speed %s becomes null', async (speed) => {
  const fixes = await runTask({ locations: [buildLocation(speed)] });

  expect(fixes).toMatchObject([{ speedKmh: null }]);
});

test('an error event delivers no fixes', async () => {
  expect(await runTask(null, { code: 0, message: 'Location unknown' })).toEqual([]);
});
