import { requireDocument } from '../common/firestore';
import { loadInvoiceAttachments } from '../invoices/invoicePdfStore';
import { ensureConditionReport } from '../reports/conditionReportStore';
import type { AttachmentKind, StoredEmail } from './notification';

interface Attachment {
  filename: string;
  content: Buffer;
}

async function loadConditionReport({
  missionId,
  isOutsideAddress,
}: StoredEmail): Promise<Attachment[]> {
  if (!missionId) throw new Error('A condition_report attachment requires a missionId.');
  const mission = await requireDocument('missions', missionId);
  const filename = `${mission.reference}-condition-report.pdf`;
  const content = await ensureConditionReport(mission, isOutsideAddress ? 'public' : 'member');
  return [{ filename, content }];
}

function loadInvoice({ invoiceId }: StoredEmail): Promise<Attachment[]> {
  if (!invoiceId) throw new Error('An invoice attachment requires an invoiceId.');
  return loadInvoiceAttachments(invoiceId);
}

const LOADERS: Record<AttachmentKind, (email: StoredEmail) => Promise<Attachment[]>> = {
  condition_report: loadConditionReport,
  invoice: loadInvoice,
};

export async function loadAttachments(email: StoredEmail): Promise<Attachment[]> {
  const attachments = await Promise.all(email.attachments.map((kind) => LOADERS[kind](email)));
  return attachments.flat();
}
