import { DAY_MS, type EmailLog, type Invite, type Mission, type TrackingLink } from '@/domain';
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

export function buildFailedEmail(overrides: Partial<EmailLog> = {}): EmailLog {
  return {
    id: 'email-1',
    logisticsOrgId: 'logistics-org',
    missionId: null,
    invoiceId: null,
    inviteId: null,
    toEmail: 'hugo@belvoie.example',
    event: 'assigned',
    subject: 'Assigned: KR-1001 · GT-482-LM · Lille to Antwerp',
    state: 'failed',
    failure: 'rejected',
    attemptCount: 4,
    createdAt: Date.now(),
    sentAt: null,
    ...overrides,
  };
}

export function buildTrackingLink({ id, logisticsOrgId, clientOrgId }: Mission): TrackingLink {
  return { id, logisticsOrgId, clientOrgId, token: `token-${id}`, createdAt: Date.now() };
}
