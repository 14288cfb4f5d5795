import { createServer, type Server, type ServerResponse } from 'node:http';
import type { InboxMessage } from './inboxMessage';
import { listPasswordResets } from './listPasswordResets';
import { INBOX_URL } from './mailSettings';
import { renderInboxPage } from './renderInboxPage';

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
    const matches = [...(await listPasswordResets()), ...messages].filter(isMatch);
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
