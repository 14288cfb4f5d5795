import { AppError, MINUTE_MS } from '@/domain';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

export function assertRecentAuthentication(authenticatedAt: number): void {
  const ageMs = Date.now() - authenticatedAt;
  if (ageMs <= MAX_AUTHENTICATION_AGE_MS) return;
  throw new AppError('reauthentication_required', `authenticatedAt is ${ageMs} ms in the past.`);
}
