import { requireDocument } from '../common/firestore';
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

const LOADERS: Record<AttachmentKind, (email: StoredEmail) => Promise<Attachment[]>> = {
  condition_report: loadConditionReport,
};

export async function loadAttachments(email: StoredEmail): Promise<Attachment[]> {
  const attachments = await Promise.all(email.attachments.map((kind) => LOADERS[kind](email)));
  return attachments.flat();
}
