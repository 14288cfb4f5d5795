import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getInspectionId, type Mission } from '@/domain';
import { buildSignature } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { storePhoto, uploadSample } from '../media/mediaFixtures';
import { createEventIds } from '../missions/missionFixtures';

let company: TestCompany;
let mission: Mission;
let signerEmail: string;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  mission = await advanceMission(company, 'picked_up');
  signerEmail = `signer-${randomUUID()}@example.com`;
});

async function signAsReleaser() {
  const ownerIds = { missionId: mission.id, ownerId: company.driver.id };
  await storeDocuments('signatures', [
    buildSignature({ ...ownerIds, role: 'releaser', signerEmail }),
  ]);
}

async function readEmailedReport(): Promise<string> {
  const { attachments } = await waitForEmail(signerEmail, 'Your signed condition report');
  return (await extractPdfPages(Buffer.from(attachments[0]!.base64, 'base64'))).join('\n');
}

function storePendingPhoto() {
  const inspectionId = getInspectionId(mission.id, 'departure', company.driver.id);
  return storePhoto(mission, company.driver, { inspectionId, angle: 'interior' });
}

test('a signer who gave an address gets the report without coordinates', async () => {
  await signAsReleaser();

  const text = await readEmailedReport();

  expect(text).toContain('Lotte Claes');
  expect(text).not.toMatch(/\d\.\d{5}, /);
});

test('the copy waits for the inspection’s last upload', async () => {
  const photo = await storePendingPhoto();
  await signAsReleaser();

  await uploadSample(company.driver, photo);

  expect(await readEmailedReport()).not.toContain('Not uploaded yet');
});

test('the copy is sent once the last pending photo is marked as failed', async () => {
  const photo = await storePendingPhoto();
  await signAsReleaser();

  const input = { ...createEventIds(mission), photoIds: [photo.id], reason: 'Phone lost.' };
  await company.dispatcher.call('markPhotosFailed', input);

  expect(await readEmailedReport()).toContain('marked as failed');
});

test('a later upload sends no second copy', async () => {
  await signAsReleaser();
  await readEmailedReport();

  await uploadSample(company.driver, await storePendingPhoto());

  const emailLogs = await readEmailLogs('missionId', mission.id);
  expect(emailLogs.filter(({ toEmail }) => toEmail === signerEmail)).toHaveLength(1);
});
