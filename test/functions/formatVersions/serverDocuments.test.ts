import { createHash, randomUUID } from 'node:crypto';
import { readMission, sendTransition } from '@/dev/seed/missions/sendTransition';
import { getConditionReportKey, getPhotoKey, parseDocument, type CollectionName } from '@/domain';
import fixture from '@/test/fixtures/v1/serverDocuments.json';
import { buildMissionRequest } from '@/test/support/builders';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { readInvoice } from '@/test/support/emulator/invoiceFixtures';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { downloadBytes } from '../media/mediaFixtures';
import { restoreServerDocuments } from './restoreServerDocuments';

// The fixture is a company as the first release stored it, with one mission delivered and another
// completed and invoiced. Every later release must open it unchanged.

const { media, rateLimits, sequenceCounters, ...appCollections } = fixture;
const CHUNKED_PHOTO = fixture.photos['fixture-arrival-damage-photo'];

let company: Awaited<ReturnType<typeof restoreServerDocuments>>;
beforeAll(async () => {
  company = await restoreServerDocuments();
});

test.each(Object.entries(appCollections))('every document in %s parses', (name, documents) => {
  for (const fields of Object.values(documents)) {
    expect(() => parseDocument(name as CollectionName, fields)).not.toThrow();
  }
});

test('the driver completes the delivered mission', async () => {
  const { driver, getId } = company;
  const mission = await readMission(driver, getId('delivered-mission'));

  await sendTransition(driver, mission, { action: 'complete' });

  expect(await readMission(driver, mission.id)).toMatchObject({ status: 'completed' });
});

test('a photo of two chunks downloads with its recorded hash', async () => {
  const { client, getId } = company;
  const key = getPhotoKey({
    id: getId('arrival-damage-photo'),
    missionId: getId('delivered-mission'),
  });

  const bytes = await downloadBytes(client, key);

  expect(createHash('sha256').update(bytes).digest('hex')).toBe(CHUNKED_PHOTO.sha256);
});

test('the condition report is built from the stored records', async () => {
  const { client, getId } = company;
  const missionId = getId('delivered-mission');

  await client.call('prepareConditionReport', { missionId });

  const pages = await extractPdfPages(
    await downloadBytes(client, getConditionReportKey(missionId)),
  );
  expect(pages.join('\n')).toContain(CHUNKED_PHOTO.sha256);
});

test('the draft invoice is issued with the next number', async () => {
  const invoiceId = company.getId('draft-invoice');

  await company.dispatcher.call('issueInvoice', { invoiceId });

  expect(await readInvoice(invoiceId)).toMatchObject({
    invoiceNumber: 'INV-0002',
    totalCents: 20_000,
  });
});

test('the driver downloads the stored PDF of the issued invoice', async () => {
  const { driver, getId } = company;

  const { pdfKey } = await driver.call('prepareInvoicePdf', { invoiceId: getId('issued-invoice') });

  const [firstPage] = await extractPdfPages(await downloadBytes(driver, pdfKey));
  expect(firstPage).toContain('Invoice INV-0001');
});

test('a new mission gets the next reference', async () => {
  const request = buildMissionRequest({ vehicleId: company.getId('vehicle') });

  const { reference } = await company.client.call('createMission', { id: randomUUID(), request });

  expect(reference).toBe('KR-1003');
});

test('a dispatcher with a stored rate limit sends an invite', async () => {
  const { invites } = await company.dispatcher.call('inviteMembers', {
    organizationId: company.getId('logistics-org'),
    emails: [createUniqueEmail()],
    role: 'driver',
  });

  expect(invites).toHaveLength(1);
});
