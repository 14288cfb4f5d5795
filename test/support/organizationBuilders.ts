import { DAY_MS, type Invite } from '@/domain';
import { buildMembership } from './builders';

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  const { email = 'matteo@nordvia.example' } = overrides;
  return {
    ...buildMembership({ id: 'invite-1', userId: null, email, fullName: email, phone: null }),
    status: 'invited',
    inviteCode: '7KQ4-M2XD',
    inviteExpiresAt: Date.now() + 6 * DAY_MS,
    ...overrides,
  };
}
