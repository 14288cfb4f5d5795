import escapeHtml from 'escape-html';
import { BRAND_COLORS } from '../common/brand';
import type { EmailContent } from './notification';

// Email clients need tables and inline styles.

interface EmailPage extends EmailContent {
  /** The transport company, which is the sender. */
  companyName: string;
  canOptOut: boolean;
}

const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const LAYOUT_TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

function getFooter({ companyName, canOptOut }: EmailPage): string {
  const origin = `Sent with Keyroute, the app that ${companyName} uses for vehicle transfers.`;
  return canOptOut ? `${origin} You can turn these emails off in its Settings.` : origin;
}

function toHtmlText(text: string): string {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

function renderParagraph(text: string): string {
  return `<p style="margin:12px 0 0;font-size:16px;line-height:24px">${toHtmlText(text)}</p>`;
}

function renderHighlight(text: string): string {
  const box = `margin:24px 0 0;padding:20px 12px;border-radius:12px;background:${BRAND_COLORS.accentSurface}`;
  const type = `font:700 26px/32px Menlo,Consolas,monospace;letter-spacing:3px;color:${BRAND_COLORS.accent}`;
  return `<p style="${box};${type};text-align:center">${toHtmlText(text)}</p>`;
}

function renderWarnings(warnings: string[]): string {
  const box = `margin:20px 0 0;padding:12px 16px 12px 32px;border-radius:12px;background:${BRAND_COLORS.dangerSurface}`;
  const type = `font-size:15px;line-height:24px;font-weight:600;color:${BRAND_COLORS.danger}`;
  const items = warnings.map((warning) => `<li>${toHtmlText(warning)}</li>`);
  return `<ul style="${box};${type}">${items.join('')}</ul>`;
}

function renderAction({ label, url }: NonNullable<EmailContent['action']>): string {
  const box = `display:inline-block;padding:14px 28px;border-radius:26px;background:${BRAND_COLORS.gradientEnd}`;
  const type = `font-size:16px;line-height:24px;font-weight:700;text-decoration:none;color:${BRAND_COLORS.paper}`;
  return `<p style="margin:24px 0 0"><a href="${escapeHtml(url)}" style="${box};${type}">${toHtmlText(label)}</a></p>`;
}

function renderDetails(details: EmailContent['details']): string {
  const cell = `padding:10px 0;border-top:1px solid ${BRAND_COLORS.border};font-size:14px;line-height:20px;vertical-align:top;text-align:left`;
  const rows = details.map(
    ({ label, value }) => `<tr>
      <th scope="row" style="${cell};width:112px;padding-right:12px;font-weight:400;color:${BRAND_COLORS.textMuted}">${toHtmlText(label)}</th>
      <td style="${cell};font-weight:600">${toHtmlText(value)}</td>
    </tr>`,
  );
  return `<table width="100%" cellspacing="0" style="margin-top:24px">${rows.join('')}</table>`;
}

export function renderEmailHtml(page: EmailPage): string {
  const { companyName, heading, paragraphs, warnings, highlight, action, details } = page;
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${BRAND_COLORS.surface}">
  <table ${LAYOUT_TABLE} align="center" style="max-width:560px;font-family:${FONT_FAMILY};color:${BRAND_COLORS.text};word-break:break-word">
    <tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:${BRAND_COLORS.navy}">
      <span style="font-size:20px;line-height:28px;font-weight:800;color:${BRAND_COLORS.paper}">${toHtmlText(companyName)}</span>
    </td></tr>
    <tr><td style="padding:28px 24px 24px;border-radius:0 0 16px 16px;background:${BRAND_COLORS.paper}">
      <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:800">${toHtmlText(heading)}</h1>
      ${paragraphs.map(renderParagraph).join('')}
      ${warnings.length > 0 ? renderWarnings(warnings) : ''}
      ${highlight ? renderHighlight(highlight) : ''}
      ${action ? renderAction(action) : ''}
      ${details.length > 0 ? renderDetails(details) : ''}
    </td></tr>
    <tr><td style="padding:16px 24px;font-size:12px;line-height:18px;text-align:center;color:${BRAND_COLORS.textMuted}">${toHtmlText(getFooter(page))}</td></tr>
  </table>
</body>
</html>`;
}

export function renderEmailText(page: EmailPage): string {
  const { companyName, heading, paragraphs, warnings, highlight, action, details } = page;
  const blocks = [
    companyName,
    heading,
    ...paragraphs,
    warnings.map((warning) => `- ${warning}`).join('\n'),
    highlight,
    action && `${action.label}: ${action.url}`,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    getFooter(page),
  ];
  return blocks.filter(Boolean).join('\n\n');
}
