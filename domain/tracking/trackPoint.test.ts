import { DAY_MS, MINUTE_MS } from '../common';
import { getPositionTime } from './trackPoint';

const SERVER_TIME = Date.UTC(2027, 0, 12, 10);

function buildPoint(recordedAt: number) {
  return { lat: 50.6, lng: 3.1, speedKmh: null, recordedAt };
}

test.each([
  ['right', 0],
  ['a day ahead', DAY_MS],
  ['a year behind', -365 * DAY_MS],
])('a position keeps its age when the phone’s clock is %s', (_label, clockErrorMs) => {
  const sentAt = SERVER_TIME + clockErrorMs;
  const lastPoint = buildPoint(sentAt - 30 * MINUTE_MS);

  const positionTime = getPositionTime({ lastPoint, sentAt, receivedAt: SERVER_TIME });

  expect(positionTime).toBe(SERVER_TIME - 30 * MINUTE_MS);
});

test('a position without a server time keeps the phone’s', () => {
  const progress = { lastPoint: buildPoint(SERVER_TIME), sentAt: null, receivedAt: null };

  expect(getPositionTime(progress)).toBe(SERVER_TIME);
});
