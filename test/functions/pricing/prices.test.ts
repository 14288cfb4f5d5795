import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { getQuote, getWaitingId, MINUTE_MS } from '@/domain';
import { buildMissionRequest, buildStop } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { storeRateCard, waitForDocument } from '@/test/support/emulator/pricingFixtures';
import { readEmailLogs, readInbox, waitForEmail } from '@/test/support/emulator/readInbox';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { buildRates } from '@/test/support/pricingBuilders';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

test('a request has no price without a rate card', async () => {
  const { id } = await advanceMission(company, 'requested');

  expect(await readStoredDocument('clientCharges', id)).toBeUndefined();
});

describe('with a rate card', () => {
  beforeEach(() => storeRateCard(company));

  it('a request stores the quoted price', async () => {
    const mission = await advanceMission(company, 'requested');

    expect(await readStoredDocument('clientCharges', mission.id)).toMatchObject({
      amountCents: getQuote(buildRates(), mission).priceCents,
      billableAt: null,
    });
  });

  it('a changed route is priced at the rates of the request, not at later ones', async () => {
    const mission = await advanceMission(company, 'requested');
    await storeRateCard(company, { perKmCents: 999 });
    const drop = buildStop({ locality: 'Marseille', lat: 43.3, lng: 5.4 });
    const request = buildMissionRequest({ vehicleId: mission.vehicleId, drop });

    await company.client.call('updateMissionRequest', { missionId: mission.id, request });

    const { priceCents, distanceKm } = getQuote(buildRates(), request);
    const charge = await waitForDocument(
      'clientCharges',
      mission.id,
      (stored) => stored.distanceKm === distanceKm,
    );
    expect(charge.amountCents).toBe(priceCents);
  });

  it('closing a mission bills the dispatcher’s charge in place of the price', async () => {
    const mission = await advanceMission(company, 'accepted');

    await sendTransition(company.dispatcher, mission, {
      action: 'close',
      outcome: 'wasted_trip',
      place: mission.pickup,
      reason: 'The car was not there.',
      payCents: 4000,
      chargeCents: 6000,
    });

    const charge = await waitForDocument(
      'clientCharges',
      mission.id,
      (stored) => stored.billableAt !== null,
    );
    expect(charge.amountCents).toBe(6000);
  });
});

describe('waiting at the pickup', () => {
  let missionId: string;
  let arrivedAt: number;

  beforeEach(async () => {
    await storeRateCard(company);
    await storeRateCard(company, { kind: 'driver', waitingPerHourCents: 2400 });
    arrivedAt = Date.now() - 60 * MINUTE_MS;
    const request = { earliestPickup: arrivedAt, deadline: Date.now() + 60 * MINUTE_MS };
    missionId = (await advanceMission(company, 'accepted', { request })).id;
    await company.driver.call('reportArrival', {
      missionId,
      eventId: randomUUID(),
      stopKind: 'pickup',
      position: null,
      occurredAt: arrivedAt,
    });
  });

  it('of 45 minutes charges the client and pays the driver for 30', async () => {
    // The first photo of a sample inspection is taken 200 seconds before `occurredAt`.
    const occurredAt = arrivedAt + 49 * MINUTE_MS;

    await advanceMission(company, 'completed', { missionId, occurredAt });

    const charge = await waitForDocument('clientCharges', getWaitingId(missionId));
    const fee = await readStoredDocument('missionPrices', getWaitingId(missionId));
    expect([charge, fee]).toMatchObject([
      { amountCents: 1800, waitingMinutes: 30 },
      { priceCents: 1200, waitingMinutes: 30 },
    ]);
  });

  it('is not charged again after a dispatcher has removed the charge', async () => {
    await advanceMission(company, 'closed', { missionId });
    const { amountCents } = await waitForDocument('clientCharges', getWaitingId(missionId));
    const command = {
      missionId,
      chargeCents: 0,
      expectedPayCents: 0,
      payCents: 0,
      reason: 'Goodwill',
    };
    await company.dispatcher.call('correctWaiting', {
      ...command,
      expectedChargeCents: amountCents,
    });

    await company.dispatcher.call('correctWaiting', { ...command, expectedChargeCents: 0 });

    expect(await readStoredDocument('clientCharges', getWaitingId(missionId))).toBeUndefined();
  });
});

describe('a completed mission with a fee of 777.77 EUR and a price of 888.88 EUR', () => {
  let pricedCompany: TestCompany;
  let reportPages: string[];

  beforeAll(async () => {
    pricedCompany = await createTestCompany();
    await storeRateCard(pricedCompany, { minimumCents: 88_888 });
    const { id } = await advanceMission(pricedCompany, 'completed', { priceCents: 77_777 });
    await readEmailLogs('missionId', id);
    const { attachments } = await waitForEmail(pricedCompany.client.email, 'Completed');
    reportPages = await extractPdfPages(Buffer.from(attachments[0]!.base64, 'base64'));
  });

  /** Resolves to the text of the completion report and of every email to `user`. */
  async function readSentText(user: TestUser): Promise<string> {
    const emails = (await readInbox(user.email)).map(({ subject, text }) => ({ subject, text }));
    expect(emails).not.toEqual([]);
    return JSON.stringify([emails, reportPages]);
  }

  it('shows the client no fee in an email or the report', async () => {
    expect(await readSentText(pricedCompany.client)).not.toContain('777.77');
  });

  it('shows the driver no price in an email or the report', async () => {
    expect(await readSentText(pricedCompany.driver)).not.toContain('888.88');
  });
});
