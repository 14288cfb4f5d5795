import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { OPEN_STATUSES, type Mission } from '@/domain';
import { buildStop } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import {
  createSecondDriver,
  readEmailRecipients,
  reassignDriver,
} from '../missions/missionFixtures';

let company: TestCompany;

async function replaceCompany() {
  company = await createTestCompany();
}

describe('the client’s emails about a completed mission', () => {
  let mission: Mission;
  beforeAll(async () => {
    await replaceCompany();
    mission = await advanceMission(company, 'completed', {
      recipientRemarks: 'Deep dent on the boot',
    });
  });

  test('cover every status change', async () => {
    const emailLogs = await readEmailLogs('missionId', mission.id);

    const ownLogs = emailLogs.filter(({ toEmail }) => toEmail === company.client.email);
    expect(ownLogs.map(({ event }) => event).sort()).toEqual(
      [...OPEN_STATUSES, 'completed'].sort(),
    );
  });

  test('reassure at delivery, when nothing was lost or remarked', async () => {
    const { text } = await waitForEmail(company.client.email, 'Delivered');

    expect(text).toMatch(/No loss or remark was recorded.*Odometer: /s);
  });

  test('quote a signer’s remarks at completion', async () => {
    const { text } = await waitForEmail(company.client.email, 'Completed');

    expect(text).toContain('Deep dent on the boot');
    expect(text).not.toContain('No loss');
  });
});

describe('the recipients of mission emails', () => {
  beforeEach(replaceCompany);

  test('exclude a member who turned notifications off', async () => {
    await adminFirestore.doc(`users/${company.client.id}`).update({ emailNotifications: false });

    const mission = await advanceMission(company, 'requested');

    expect(await readEmailRecipients(mission, 'requested')).toEqual([company.clientAdmin.email]);
  });

  test('exclude a removed member', async () => {
    const member = await createTestMember(company.clientOrg, { role: 'client', status: 'removed' });

    const mission = await advanceMission(company, 'requested');

    expect(await readEmailRecipients(mission, 'requested')).not.toContain(member.email);
  });

  test('include the driver on assignment', async () => {
    const mission = await advanceMission(company, 'assigned');
    expect(await readEmailRecipients(mission, 'driver_assigned')).toEqual([company.driver.email]);
  });

  test('include the driver on cancellation', async () => {
    const mission = await storeMission(company);

    await sendTransition(company.client, mission, { action: 'cancel' });

    expect(await readEmailRecipients(mission, 'driver_cancelled')).toEqual([company.driver.email]);
  });

  test('are the client and both drivers when a reassignment keeps the status', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });
    const secondDriver = await createSecondDriver(company);

    await reassignDriver(company.dispatcher, mission, secondDriver);

    const emailLogs = await readEmailLogs('missionId', mission.id);
    expect(emailLogs.map(({ event, toEmail }) => [event, toEmail]).sort()).toEqual(
      [
        ['driver_assigned', secondDriver.email],
        ['driver_changed', company.client.email],
        ['driver_changed', company.clientAdmin.email],
        ['driver_replaced', company.driver.email],
      ].sort(),
    );
  });

  test('include the dispatchers for a new request', async () => {
    const mission = await advanceMission(company, 'requested');
    expect(await readEmailRecipients(mission, 'new_request')).toEqual([company.dispatcher.email]);
  });

  test('include the dispatchers for a decline', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await sendTransition(company.driver, mission, { action: 'decline' });

    expect(await readEmailRecipients(mission, 'declined')).toEqual([company.dispatcher.email]);
  });

  test('exclude a dispatcher who turned alerts off', async () => {
    await adminFirestore
      .doc(`users/${company.dispatcher.id}`)
      .update({ emailNotifications: false });

    const mission = await advanceMission(company, 'requested');

    expect(await readEmailRecipients(mission, 'new_request')).toEqual([]);
  });
});

describe('a status email', () => {
  beforeEach(replaceCompany);

  test('has the reference and the plate in its subject', async () => {
    await advanceMission(company, 'requested');

    const { subject } = await waitForEmail(company.client.email);
    expect(subject).toBe('Requested: KR-1001 · GT-482-LM · Lille to Antwerp');
  });

  test('gives a stop’s time in that stop’s zone, in HTML and text', async () => {
    const drop = buildStop({ locality: 'Helsinki', lat: 60.17, lng: 24.94 });
    const request = { drop, earliestPickup: 0, deadline: Date.parse('2027-01-12T22:30Z') };

    await advanceMission(company, 'requested', { request });

    const expectedBody = expect.stringContaining('13 Jan 2027, 00:30 EET');
    expect(await waitForEmail(company.client.email)).toMatchObject({
      html: expectedBody,
      text: expectedBody,
    });
  });

  test('names the town of a street that was typed without it', async () => {
    const pickup = buildStop({ address: '18 rue des Tisserands', locality: 'Lille' });

    await advanceMission(company, 'requested', { request: { pickup } });

    expect((await waitForEmail(company.client.email)).text).toContain(
      '18 rue des Tisserands, Lille',
    );
  });

  test('says that the driver has changed when a reassignment also changes the status', async () => {
    const mission = await storeMission(company, { status: 'accepted' });

    await reassignDriver(company.dispatcher, mission, await createSecondDriver(company));

    expect((await waitForEmail(company.client.email)).text).toContain(
      'Tomas Verbeke is no longer your driver',
    );
  });

  test('never tells the client the driver’s pay', async () => {
    await advanceMission(company, 'assigned', { priceCents: 77_777 });

    const { text, html } = await waitForEmail(company.client.email, 'Assigned');
    expect(text + html).not.toMatch(/\b777/);
  });

  test('keeps markup and a line break in a town name as text', async () => {
    const pickup = buildStop({ locality: '<b>Łódź</b>\r\nX-Extra: =1+1' });

    await advanceMission(company, 'requested', { request: { pickup } });

    const { subject, headerNames } = await waitForEmail(company.client.email);
    expect(subject).toContain('<b>Łódź</b> X-Extra: =1+1 to Antwerp');
    expect(headerNames).not.toContain('x-extra');
  });

  test('names new damage, and then does not reassure', async () => {
    await advanceMission(company, 'delivered', { hasNewDamage: true, shouldUploadPhotos: false });

    const { text } = await waitForEmail(company.client.email, 'Delivered');
    expect(text).toContain('- 1 new ');
    expect(text).not.toContain('No loss');
  });
});
