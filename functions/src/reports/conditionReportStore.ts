import {
  AppError,
  getConditionReportKey,
  getPhotoKey,
  isReportAvailable,
  type Mission,
  type ReportAudience,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { authorizeScope } from '../media/authorizeScope';
import { mediaStore } from '../media/mediaStore';
import { readMissionRecords } from '../missions/readMissionRecords';
import { createConditionReport, getReportFingerprint } from './conditionReport';

/** Resolves to the mission's current report, and builds and stores it if its content changed. */
export async function ensureConditionReport(
  mission: Mission,
  audience: ReportAudience,
): Promise<Buffer> {
  const key = getConditionReportKey(mission.id, audience);
  const [records, storedPdf] = await Promise.all([
    readMissionRecords(mission.id),
    mediaStore.read(key),
  ]);
  const report = createConditionReport(mission, records, audience);
  // The PDF's own metadata holds the fingerprint, so concurrent builds cannot mismatch the two.
  if (storedPdf?.includes(getReportFingerprint(report))) return storedPdf;

  // Imported on first use, to keep pdfkit and sharp out of the other functions' cold starts.
  const { renderConditionReport } = await import('./renderConditionReport');
  const pdf = await renderConditionReport(report, (photo) => mediaStore.read(getPhotoKey(photo)));
  await mediaStore.put(key, pdf);
  return pdf;
}

export const prepareConditionReport = defineCallable(
  'prepareConditionReport',
  async ({ missionId }, { userId }) => {
    const grant = await authorizeScope(`missions/${missionId}`, userId);
    if (grant.photoOwnerId !== null) {
      throw new AppError('permission_denied', `User ${userId} may read only their own photos.`);
    }

    const mission = await requireDocument('missions', missionId);
    if (!isReportAvailable(mission)) {
      throw new AppError('report_not_ready', `Mission ${missionId} has no locked inspection.`);
    }
    await ensureConditionReport(mission, 'member');
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },
);
