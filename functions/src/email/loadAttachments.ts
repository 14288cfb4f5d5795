import type { SendMailOptions } from 'nodemailer';
import type { EmailLog } from '@/domain';
import { BRAND_COLORS, LOGO } from '../common/brand';
import { requireDocument } from '../common/firestore';
import { ensureConditionReport } from '../reports/conditionReportStore';
import { LOGO_CONTENT_ID } from './renderEmail';

export type Attachments = NonNullable<SendMailOptions['attachments']>;

const LOGO_SIZE_PX = 108;

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="${BRAND_COLORS.gradientStart}"/>
    <stop offset="1" stop-color="${BRAND_COLORS.gradientEnd}"/>
  </linearGradient>
  <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="url(#brand)"/>
  <path d="${LOGO.keyPath}" fill="none" stroke="${BRAND_COLORS.paper}"
    stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export function isCompletionEmail(email: EmailLog): email is EmailLog & { missionId: string } {
  return email.event === 'completed' && email.missionId !== null;
}

/** Email clients do not display SVG. */
async function renderLogoPng(): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(LOGO_SVG)).resize(LOGO_SIZE_PX).png().toBuffer();
}

export async function loadAttachments(email: EmailLog): Promise<Attachments> {
  const logo = { cid: LOGO_CONTENT_ID, filename: 'keyroute.png', content: await renderLogoPng() };
  if (!isCompletionEmail(email)) return [logo];

  const mission = await requireDocument('missions', email.missionId);
  const filename = `${mission.reference}-condition-report.pdf`;
  return [logo, { filename, content: await ensureConditionReport(mission) }];
}
