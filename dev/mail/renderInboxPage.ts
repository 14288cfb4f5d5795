import escapeHtml from 'escape-html';
import type { InboxMessage } from './inboxMessage';

interface InboxPage {
  messages: readonly InboxMessage[];
  openMessage: InboxMessage | undefined;
  recipientFilter: string;
}

const STYLES = `
  :root { color-scheme: dark; --line: rgb(38 50 70); --muted: rgb(148 163 184); }
  * { box-sizing: border-box; }
  body { display: flex; height: 100vh; margin: 0; background: rgb(11 17 32); font: 14px/20px system-ui, sans-serif; }
  nav { flex: 0 0 min(380px, 40vw); overflow-y: auto; border-right: 1px solid var(--line); }
  nav a { display: block; padding: 12px 16px; border-top: 1px solid var(--line); color: inherit; text-decoration: none; }
  nav a:hover, nav a[aria-current="true"] { background: rgb(22 51 74); }
  header { padding: 16px; }
  h1, h2 { margin: 0 0 4px; font-size: 18px; line-height: 24px; }
  small { display: block; color: var(--muted); font-size: 13px; overflow-wrap: anywhere; }
  input { width: 100%; margin-top: 12px; padding: 10px 14px; border: 1px solid var(--line); border-radius: 12px; background: rgb(23 32 51); font: inherit; }
  main { display: flex; flex: 1; flex-direction: column; }
  main a { display: inline-block; margin-top: 8px; color: rgb(56 189 248); }
  main p { margin: auto; color: var(--muted); }
  iframe { flex: 1; border: 0; }`;

function renderEnvelope({ recipients, receivedAt }: InboxMessage): string {
  const time = new Date(receivedAt).toLocaleTimeString();
  return `<small>To ${escapeHtml(recipients.join(', '))} · ${time}</small>`;
}

function renderListItem(message: InboxMessage, page: InboxPage): string {
  const query = new URLSearchParams({ id: message.id, to: page.recipientFilter }).toString();
  return `<a href="/?${escapeHtml(query)}" aria-current="${message === page.openMessage}">
    <strong>${escapeHtml(message.subject)}</strong>${renderEnvelope(message)}</a>`;
}

function renderMessage(message: InboxMessage): string {
  const links = message.attachments.map(({ fileName, contentType, base64 }) => {
    const name = escapeHtml(fileName);
    const url = `data:${escapeHtml(contentType)};base64,${base64}`;
    return `<a download="${name}" href="${url}">Download ${name}</a>`;
  });
  return `<header><h2>${escapeHtml(message.subject)}</h2>${renderEnvelope(message)}${links.join(' ')}</header>
    <iframe title="Message" sandbox="allow-forms allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`${message.html}<base target="_blank">`)}"></iframe>`;
}

export function renderInboxPage(page: InboxPage): string {
  const emptyState = '<p>No emails here yet. Reload after an invite or a status change.</p>';
  return `<!doctype html>
<html lang="en">
  <head><title>Keyroute dev inbox</title><style>${STYLES}</style></head>
  <body>
    <nav>
      <header>
        <h1>Keyroute dev inbox</h1>
        <small>Every email from the emulators stops here.</small>
        <form><input type="search" name="to" aria-label="Filter by recipient" placeholder="Filter by recipient" value="${escapeHtml(page.recipientFilter)}"></form>
      </header>
      ${page.messages.map((message) => renderListItem(message, page)).join('')}
    </nav>
    <main>${page.openMessage ? renderMessage(page.openMessage) : emptyState}</main>
  </body>
</html>`;
}
