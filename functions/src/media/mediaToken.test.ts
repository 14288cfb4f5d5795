import { MEDIA_URL_LIFETIME_MS, SECOND_MS } from '@/domain';
import { signMediaToken, verifyMediaToken, type MediaGrant } from './mediaToken';

const GRANT: MediaGrant = {
  scope: 'missions/mission-1',
  photoOwnerId: 'driver-1',
  isClient: false,
};

beforeEach(() => {
  jest.useFakeTimers();
  process.env.MEDIA_URL_SECRET = 'first-secret-of-at-least-32-bytes';
});

afterEach(() => jest.useRealTimers());

it('returns the grant until the lifetime ends', async () => {
  const token = await signMediaToken(GRANT);

  jest.advanceTimersByTime(MEDIA_URL_LIFETIME_MS - SECOND_MS);

  expect(await verifyMediaToken(token)).toEqual(GRANT);
});

it('refuses a token once the lifetime has ended', async () => {
  const token = await signMediaToken(GRANT);

  jest.advanceTimersByTime(MEDIA_URL_LIFETIME_MS);

  await expect(verifyMediaToken(token)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('refuses a token that another secret signed', async () => {
  const token = await signMediaToken(GRANT);

  process.env.MEDIA_URL_SECRET = 'second-secret-of-at-least-32-bytes';

  await expect(verifyMediaToken(token)).rejects.toMatchObject({ code: 'permission_denied' });
});
