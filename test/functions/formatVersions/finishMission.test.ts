import { readMission, sendTransition } from '@/dev/seed/missions/sendTransition';
import { getMissionHistory, getOpenProblems, type Mission } from '@/domain';
import { queryPublicEvents } from '@/src/store/queries/missionQueries';
import { readInvoice } from '@/test/support/emulator/invoiceFixtures';
import { getCurrentPeriod } from '../missions/missionFixtures';
import { restoreServerDocuments } from './restoreServerDocuments';

// The version 1 mission is delivered and signed. It has an open problem with a note, and a fee of 150.

let company: Awaited<ReturnType<typeof restoreServerDocuments>>;
let mission: Mission;

beforeEach(async () => {
  company = await restoreServerDocuments();
  mission = await readMission(company.dispatcher, company.getId('delivered-mission'));
});

/** Generates and issues the driver's invoice, and resolves to its fee lines. */
async function invoiceFees() {
  const { dispatcher } = company;
  const { invoiceIds } = await dispatcher.call('generateInvoices', {
    logisticsOrgId: mission.logisticsOrgId,
    ...getCurrentPeriod(),
  });
  const invoiceId = invoiceIds[0]!;
  await dispatcher.call('issueInvoice', { invoiceId });
  return (await readInvoice(invoiceId)).lines.filter(({ kind }) => kind === 'fee');
}

test('the mission is completed, and its fee invoiced', async () => {
  await sendTransition(company.driver, mission, { action: 'complete' });

  expect(await invoiceFees()).toMatchObject([{ missionId: mission.id, amountCents: 15_000 }]);
});

test('the mission is closed, and its pay invoiced', async () => {
  await sendTransition(company.dispatcher, mission, {
    action: 'close',
    outcome: 'delivered_unsigned',
    place: mission.drop,
    reason: 'The phone is lost.',
    payCents: 12_000,
    chargeCents: null,
  });

  expect(await invoiceFees()).toMatchObject([{ missionId: mission.id, amountCents: 12_000 }]);
});

test('the client cannot read the stored problem’s note', async () => {
  const result = company.client.database.getDocument({
    collection: 'missionEvents',
    id: company.getId('problem'),
  });
  await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
});

test('the client’s history names the stored problem’s type after the upgrade', async () => {
  const { client } = company;

  await client.call('upgradeMission', { missionId: mission.id });

  const events = await client.readDocuments(queryPublicEvents(mission.id));
  expect(getMissionHistory(await readMission(client, mission.id), events)).toContainEqual(
    expect.objectContaining({ title: 'Problem reported: recipient absent', reason: null }),
  );
});

test('the upgrade keeps the mission’s position in lists', async () => {
  await company.client.call('upgradeMission', { missionId: mission.id });

  expect(await readMission(company.client, mission.id)).toMatchObject({
    formatVersion: 2,
    updatedAt: mission.updatedAt,
  });
});

test('the dispatcher marks the stored problem as handled', async () => {
  const { dispatcher, getId } = company;

  await dispatcher.call('markProblemHandled', {
    missionId: mission.id,
    problemId: getId('problem'),
  });

  const handledMission = await readMission(dispatcher, mission.id);
  expect([...handledMission.flags, ...getOpenProblems(handledMission)]).toEqual([]);
});
