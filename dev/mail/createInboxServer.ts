import { createServer, type Server } from 'node:http';
import type { InboxMessage } from './inboxMessage';
import { INBOX_URL } from './mailSettings';
import { renderInboxPage } from './renderInboxPage';

/** Serves `messages` as a page at `/` and as JSON at `/messages`. `?to=` filters by recipient. */
export function createInboxServer(messages: readonly InboxMessage[]): Server {
  return createServer((request, response) => {
    const { pathname, searchParams } = new URL(`${INBOX_URL}${request.url}`);
    const recipientFilter = searchParams.get('to')?.trim().toLowerCase() ?? '';
    const matches = messages.filter(({ recipients }) =>
      recipients.some((recipient) => recipient.includes(recipientFilter)),
    );

    if (pathname === '/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(matches));
    } else if (pathname === '/') {
      const openMessage = matches.find(({ id }) => id === searchParams.get('id')) ?? matches[0];
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderInboxPage({ messages: matches, openMessage, recipientFilter }));
    } else {
      response.writeHead(404).end();
    }
  });
}
