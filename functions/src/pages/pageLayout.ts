import { BRAND_COLORS, LOGO } from '../common/brand';
import { html, Html } from './html';
import { PAGE_STYLES } from './pageStyles';

function renderLogo(): Html {
  return html`<svg class="logo" viewBox="0 0 ${LOGO.size} ${LOGO.size}" aria-hidden="true">
    <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${BRAND_COLORS.gradientEnd}" />
    <path d="${LOGO.keyPath}" stroke="${BRAND_COLORS.paper}" stroke-width="${LOGO.strokeWidth}" />
  </svg>`;
}

interface Page {
  title: string;
  body: Html;
  footerText: string;
  /** The content of a `refresh` meta element, which reloads or redirects without a script. */
  refresh?: string;
}

export function renderPage({ title, body, footerText, refresh }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${BRAND_COLORS.navy}" />
        ${refresh && html`<meta http-equiv="refresh" content="${refresh}" />`}
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${new Html(PAGE_STYLES)}
        </style>
      </head>
      <body>
        <main>${body}</main>
        <footer>${renderLogo()}${footerText}</footer>
      </body>
    </html>`.source;
}

/** A page that holds one centred message. */
export function renderMessagePage(
  { title, message, action }: { title: string; message: string; action?: Html },
  refresh?: string,
): string {
  const body = html`<section class="message">
    <h1>${title}</h1>
    <p>${message}</p>
    ${action}
  </section>`;
  return renderPage({ title, body, footerText: 'Keyroute', refresh });
}
