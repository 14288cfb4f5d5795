import { getPlateLabel, getRouteName } from '@/domain';
import { formatDateTime } from '../common/formatDateTime';
import { drawHeader } from '../pdf/drawHeader';
import { renderPdf } from '../pdf/renderPdf';
import { getReportFingerprint, listReportPhotos, type ConditionReport } from './conditionReport';
import { loadReportImages, type ReadPhotoFile } from './loadReportImages';
import { drawChecksums } from './sections/drawChecksums';
import { drawDamage } from './sections/drawDamage';
import { drawPhotoGrid } from './sections/drawPhotoGrid';
import { drawReadings } from './sections/drawReadings';
import { drawSignatures } from './sections/drawSignatures';
import { drawSummary } from './sections/drawSummary';
import { drawTimeline } from './sections/drawTimeline';

export async function renderConditionReport(
  report: ConditionReport,
  readPhotoFile: ReadPhotoFile,
): Promise<Buffer> {
  const { mission, timeZone } = report;
  const photos = listReportPhotos(report).map(({ photo }) => photo);
  const images = await loadReportImages(photos, readPhotoFile);
  const title = `Condition report ${mission.reference}`;
  const footer = `${title} · ${getPlateLabel(mission.vehicle)} · Created ${formatDateTime(Date.now(), timeZone)}`;

  return renderPdf({ title, footer }, (document) => {
    document.info.Keywords = getReportFingerprint(report);
    drawHeader(
      document,
      mission.logisticsOrgName,
      'Condition report',
      `${mission.reference} · ${getRouteName(mission)}`,
    );
    drawSummary(document, report);
    // A transfer can end before its departure inspection.
    if (report.statement.departure) {
      drawReadings(document, report);
      drawDamage(document, report);
    }
    if (report.signatures.length + report.missingRoles.length > 0) drawSignatures(document, report);
    drawTimeline(document, report);
    drawPhotoGrid(document, 'Damage close-ups', report.closeUpSlots, images);
    drawPhotoGrid(document, 'Departure and arrival photos', report.angleSlots, images);
    if (photos.length > 0) drawChecksums(document, report);
  });
}
