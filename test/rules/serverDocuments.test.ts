import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { IdQuery } from '@/src/services/Database';
import { queryMission, queryMissionPrice } from '@/src/store/queries/missionQueries';
import { queryOrganization } from '@/src/store/queries/sessionQueries';
import { buildMembership } from '../support/builders';
import {
  createTestCallers,
  listAllowedCallers,
  type TestCallers,
} from '../support/emulator/createTestCallers';
import { storeMission } from '../support/emulator/createTestCompany';
import { buildInvoice } from '../support/invoiceBuilders';

let callers: TestCallers;

beforeAll(async () => {
  callers = await createTestCallers();
});

function listReaders(query: IdQuery) {
  return listAllowedCallers(callers, (user) => user.database.getDocument(query));
}

describe('organizations', () => {
  it('shows a logistics organization only to its own members', async () => {
    const readers = await listReaders(queryOrganization(callers.company.logisticsOrg.id));

    expect(readers).toEqual(['dispatcher', 'driver', 'replacedDriver', 'unassignedDriver']);
  });
});

describe('memberships', () => {
  it.each([
    ['clientOrg', ['dispatcher', 'clientAdmin']],
    ['logisticsOrg', ['dispatcher']],
  ] as const)('shows an invite code of the %s only to %j', async (name, expectedReaders) => {
    const { id: organizationId, logisticsOrgId } = callers.company[name];
    const invite = buildMembership({
      organizationId,
      logisticsOrgId,
      userId: null,
      status: 'invited',
      inviteCode: 'K7QM2XWD',
    });
    await storeDocuments('memberships', [invite]);

    const readers = await listReaders({ collection: 'memberships', id: invite.id });

    expect(readers).toEqual(expectedReaders);
  });
});

describe('missions', () => {
  it('hides a started mission from its driver after their removal', async () => {
    const driverId = callers.users.removedDriver.id;
    const mission = await storeMission(callers.company, { status: 'in_transit', driverId });

    expect(await listReaders(queryMission(mission.id))).not.toContain('removedDriver');
  });
});

describe('missionPrices', () => {
  it('tells only the dispatcher that a requested mission has no price', async () => {
    const mission = await storeMission(callers.company, { status: 'requested' });

    expect(await listReaders(queryMissionPrice(mission.id))).toEqual(['dispatcher']);
  });
});

describe('invoices', () => {
  it('hides a draft from its driver', async () => {
    const draft = buildInvoice({
      id: randomUUID(),
      logisticsOrgId: callers.company.logisticsOrg.id,
      driverId: callers.users.driver.id,
      status: 'draft',
    });
    await storeDocuments('invoices', [draft]);

    expect(await listReaders({ collection: 'invoices', id: draft.id })).toEqual(['dispatcher']);
  });

  it('reports a deleted draft as missing', async () => {
    const query = { collection: 'invoices', id: randomUUID() } as const;

    expect(await callers.users.dispatcher.readDocuments(query)).toEqual([]);
  });
});
