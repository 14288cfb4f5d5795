import escapeHtml from 'escape-html';
import { z } from 'zod';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulators/emulatorSettings';
import type { InboxMessage } from './inboxMessage';

const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator`;

const responseSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobCode: z.string(), oobLink: z.url() })),
});

/** The emulator's link has no page of its own, and expects a `newPassword` parameter. */
function renderResetForm(oobLink: string): string {
  const hiddenInputs = Array.from(
    new URL(oobLink).searchParams,
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<form action="${AUTH_EMULATOR_URL}/action" style="padding: 24px; font: 16px system-ui">
    ${hiddenInputs.join('')}
    <label>New password <input type="password" name="newPassword" required></label>
    <button>Reset password</button>
  </form>`;
}

/** The Auth emulator sends no email, so this presents each unused reset link as a message. */
export async function listPasswordResets(): Promise<InboxMessage[]> {
  const response = await fetch(`${AUTH_EMULATOR_URL}/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = responseSchema.parse(await response.json());
  return oobCodes.reverse().map(({ email, oobCode, oobLink }) => ({
    id: oobCode,
    messageId: oobCode,
    recipients: [email],
    headerNames: [],
    subject: 'Reset your password',
    text: oobLink,
    html: renderResetForm(oobLink),
    attachments: [],
    receivedAt: Date.now(),
  }));
}
