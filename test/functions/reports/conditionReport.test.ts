import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { getConditionReportKey, type Mission } from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { waitForEmail } from '@/test/support/emulator/readInbox';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { createEventIds, createSecondDriver } from '../missions/missionFixtures';

let company: TestCompany;
let completedMission: Mission;
let emailedPdf: Buffer;

async function readEmailedReport(user: TestUser): Promise<Buffer> {
  const { attachments } = await waitForEmail(user.email, 'Completed');
  return Buffer.from(attachments[0]!.base64, 'base64');
}

async function downloadReport(user: TestUser, { id: missionId }: Mission): Promise<Buffer> {
  await user.call('prepareConditionReport', { missionId });
  const response = await fetch(
    await createTestMediaStore(user).getUrl(getConditionReportKey(missionId)),
  );
  return Buffer.from(await response.arrayBuffer());
}

beforeAll(async () => {
  company = await createTestCompany();
  completedMission = await advanceMission(company, 'completed', {
    hasNewDamage: true,
    priceCents: 77_777,
  });
  emailedPdf = await readEmailedReport(company.client);
});

// Every build has its own creation time and file id, so equal bytes mean one build.
describe('the report in the completion email', () => {
  test('is built once for all recipients', async () => {
    const pdf = await readEmailedReport(company.clientAdmin);
    expect(pdf.equals(emailedPdf)).toBe(true);
  });

  test('lists the SHA-256 of every photo', async () => {
    const photos = await readStoredDocuments('photos', 'missionId', completedMission.id);

    const checksums = (await extractPdfPages(emailedPdf)).join('\n').match(/[\da-f]{64}/g);

    expect(checksums?.sort()).toEqual(photos.map(({ sha256 }) => sha256).sort());
  });

  test('omits the driver’s pay', async () => {
    expect((await extractPdfPages(emailedPdf)).join('\n')).not.toMatch(/\b777[.,]?77\b/);
  });
});

describe('prepareConditionReport', () => {
  test.each(['client', 'driver', 'dispatcher'] as const)(
    'reuses the stored report for the %s',
    async (role) => {
      const pdf = await downloadReport(company[role], completedMission);
      expect(pdf.equals(emailedPdf)).toBe(true);
    },
  );

  test('rebuilds the report after a correction', async () => {
    const mission = await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
    await downloadReport(company.client, mission);
    await company.dispatcher.call('correctOdometer', {
      ...createEventIds(mission),
      inspectionKind: 'departure',
      odometerKm: 5000,
      reason: 'Mistyped.',
    });

    const [firstPage] = await extractPdfPages(await downloadReport(company.client, mission));

    expect(firstPage).toContain('Corrected from 50,000 km');
  });

  test('refuses a mission without a locked inspection', async () => {
    const result = downloadReport(company.client, await storeMission(company));
    await expect(result).rejects.toMatchObject({ code: 'report_not_ready' });
  });

  test('refuses a driver who has no part in the mission', async () => {
    const otherDriver = await createSecondDriver(company);
    const result = otherDriver.call('prepareConditionReport', { missionId: completedMission.id });
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
