import { createServer, type Server, type ServerResponse } from 'node:http';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulators/emulatorSettings';
import type { InboxMessage } from './inboxMessage';
import { INBOX_URL } from './mailSettings';
import { renderInboxPage } from './renderInboxPage';

const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator`;

const responseSchema = z.object({
  oobCodes: z.array(
    z.object({ email: z.string(), oobCode: z.string(), oobLink: z.url(), requestType: z.string() }),
  ),
});

const VERIFICATION_CONTROLS = '<button>Verify email address</button>';
const RESET_CONTROLS = `<label>New password <input type="password" name="newPassword" required></label>
  <button>Reset password</button>`;

/** The emulator's link has no page of its own, and a reset expects a `newPassword` parameter. */
function renderActionForm(oobLink: string, requestType: string): string {
  const hiddenInputs = Array.from(
    new URL(oobLink).searchParams,
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<form action="${AUTH_EMULATOR_URL}/action" target="_self" style="padding: 24px; font: 16px system-ui">
    ${hiddenInputs.join('')}
    ${requestType === 'VERIFY_EMAIL' ? VERIFICATION_CONTROLS : RESET_CONTROLS}
  </form>`;
}

/** The Auth emulator sends no email, so this presents each unused link as a message. */
async function listAuthEmails(): Promise<InboxMessage[]> {
  const response = await fetch(`${AUTH_EMULATOR_URL}/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = responseSchema.parse(await response.json());
  return oobCodes.reverse().map(({ email, oobCode, oobLink, requestType }) => ({
    id: oobCode,
    messageId: oobCode,
    recipients: [email],
    senderName: 'Firebase Authentication',
    headerNames: [],
    subject: requestType === 'VERIFY_EMAIL' ? 'Verify your email address' : 'Reset your password',
    text: oobLink,
    html: renderActionForm(oobLink, requestType),
    attachments: [],
    receivedAt: Date.now(),
  }));
}

async function sendResponse(
  response: ServerResponse,
  { pathname, searchParams }: URL,
  messages: readonly InboxMessage[],
): Promise<void> {
  const recipientFilter = searchParams.get('to')?.trim().toLowerCase() ?? '';
  const isMatch = ({ recipients }: InboxMessage) =>
    recipients.some((recipient) => recipient.includes(recipientFilter));

  if (pathname === '/messages') {
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(messages.filter(isMatch)));
  } else if (pathname === '/') {
    const matches = [...(await listAuthEmails()), ...messages].filter(isMatch);
    const openMessage = matches.find(({ id }) => id === searchParams.get('id')) ?? matches[0];
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
    response.end(renderInboxPage({ messages: matches, openMessage, recipientFilter }));
  } else {
    response.writeHead(404).end();
  }
}

/** Serves `messages` as a page at `/` and as JSON at `/messages`. `?to=` filters by recipient. */
export function createInboxServer(messages: readonly InboxMessage[]): Server {
  return createServer((request, response) => {
    sendResponse(response, new URL(`${INBOX_URL}${request.url}`), messages).catch(
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
}
