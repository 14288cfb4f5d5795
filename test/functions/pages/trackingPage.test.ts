import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { DAY_MS, type Mission } from '@/domain';
import { buildStop } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { disableClientEmails } from '@/test/support/emulator/disableClientEmails';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import { shareTrackingLink, storeTripToGhent } from '@/test/support/emulator/trackingFixtures';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { buildCustodyReport } from '@/test/support/missionBuilders';

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
  await disableClientEmails(company);
});

/** Resolves to the page's markup without its style sheet. */
async function readPage(mission: Mission): Promise<string> {
  const response = await fetch(await shareTrackingLink(company, mission));
  return (await response.text()).replace(/<style>.*<\/style>/s, '');
}

async function revokeLink({ id: missionId }: Mission, token?: string) {
  const link = await readStoredDocument('trackingLinks', missionId);
  await company.dispatcher.call('revokeTrackingLink', { missionId, token: token ?? link!.token });
}

describe('a link', () => {
  test('has 192 random bits, and is the same each time that it is shared', async () => {
    const mission = await storeMission(company);

    const url = await shareTrackingLink(company, mission);

    expect(url).toMatch(/\/track\/[\w-]{32}$/);
    expect(await shareTrackingLink(company, mission)).toBe(url);
  });

  test('stays revoked after the mission is shared again', async () => {
    const mission = await storeMission(company);
    const url = await shareTrackingLink(company, mission);
    await revokeLink(mission);

    await shareTrackingLink(company, mission);

    expect((await fetch(url)).status).toBe(404);
  });

  test('survives a delayed revocation of its predecessor', async () => {
    const mission = await storeMission(company);
    const url = await shareTrackingLink(company, mission);

    await revokeLink(mission, 'earlier-token');

    expect((await fetch(url)).status).toBe(200);
  });

  test.each([
    [6.9, 200],
    [7.1, 404],
  ])('%d days after the end answers %i', async (dayCount, expectedStatus) => {
    const mission = await storeMission(company, { status: 'cancelled' });
    const url = await shareTrackingLink(company, mission);

    await adminFirestore
      .doc(`missions/${mission.id}`)
      .update({ endedAt: Math.round(Date.now() - dayCount * DAY_MS) });

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  test('is emailed to the drop-off contact at pickup', async () => {
    const contactEmail = createUniqueEmail();
    const drop = buildStop({ locality: 'Antwerp', lat: 51.22, lng: 4.4, contactEmail });

    const mission = await advanceMission(company, 'picked_up', {
      request: { drop },
      shouldUploadPhotos: false,
    });

    const { text } = await waitForEmail(contactEmail);
    expect(text).toContain(await shareTrackingLink(company, mission));
  });
});

describe('the page of a vehicle in transit', () => {
  let trip: Mission;
  beforeAll(async () => {
    trip = await storeTripToGhent(company);
  });

  async function readTripPage(overrides: Partial<Mission> = {}): Promise<string> {
    await storeDocuments('missions', [{ ...trip, ...overrides }]);
    return readPage(trip);
  }

  test('shows the estimate and the towns passed', async () => {
    const page = await readTripPage();

    expect(page).toMatch(/reaches Antwerp .* at about.*On time.*Kortrijk.*Near Gent/s);
  });

  test('holds no position, address, fee, note or driver’s phone number', async () => {
    const driverPhone = '+32 470 00 41 07';
    const overrides = { driverPhone, dispatchPhone: driverPhone, notes: 'Gate code' };

    const page = (await readTripPage(overrides)).replace(/<svg.*?<\/svg>/gs, '');

    expect(page).not.toMatch(/51\.0|3\.7|€|470|Gate code/);
    expect(page).not.toContain(trip.drop.address);
  });

  test('omits the office’s number if it is the driver’s in another format', async () => {
    const phones = { driverPhone: '+32 470 00 41 07', dispatchPhone: '0470/00.41.07' };

    expect(await readTripPage(phones)).not.toContain('tel:');
  });

  test('dials the office without the trunk prefix of its number', async () => {
    const page = await readTripPage({ dispatchPhone: '+32 (0)2 555 01 00' });

    expect(page).toContain('href="tel:+3225550100"');
  });

  test('does not call a stale position on time', async () => {
    const page = await readPage(await storeTripToGhent(company, {}, { positionAgeMinutes: 10 }));

    expect(page).toContain('Position not updated since');
    expect(page).not.toContain('On time');
  });

  test('shows no estimate that a custody report contradicts', async () => {
    const page = await readTripPage({ custodyReports: [buildCustodyReport()] });

    expect(page).not.toMatch(/at about|to go/);
  });

  test('keeps markup in a name as text', async () => {
    const page = await readTripPage({ clientOrgName: '<img src=x>' });

    expect(page).toContain('From &lt;img src=x&gt;');
  });
});

describe('the report', () => {
  let deliveredMission: Mission;
  beforeAll(async () => {
    deliveredMission = await advanceMission(company, 'delivered', { hasNewDamage: true });
  });

  test('is not served before delivery', async () => {
    const url = await shareTrackingLink(
      company,
      await storeMission(company, { status: 'in_transit', departureInspectionId: 'departure' }),
    );

    expect((await fetch(`${url}/report.pdf`)).status).toBe(404);
  });

  test('is served after delivery, without coordinates', async () => {
    const url = await shareTrackingLink(company, deliveredMission);

    const response = await fetch(`${url}/report.pdf`);

    const text = (await extractPdfPages(Buffer.from(await response.arrayBuffer()))).join();
    expect(text).toContain('GT-482-LM');
    expect(text).not.toMatch(/\b5[01]\.\d{3}/);
  });

  test('has its findings on the page', async () => {
    const page = await readPage(deliveredMission);

    expect(page).toContain('<li>1 new ');
    expect(page).not.toContain('No loss');
  });
});

test('an email’s link leads to a page that opens its transfer in the app', async () => {
  const company = await createTestCompany();
  const { id } = await advanceMission(company, 'requested');
  const emails = await readEmailLogs('missionId', id);
  const { subject } = emails.find(({ toEmail }) => toEmail === company.client.email)!;
  const { text } = await waitForEmail(company.client.email, subject);

  const response = await fetch(/Open in the app: (\S+)/.exec(text)![1]!);

  expect(await response.text()).toContain(
    `href="keyroute://open/${company.clientOrg.id}/client/transfers/${id}"`,
  );
});
