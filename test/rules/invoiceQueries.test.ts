import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { ClientInvoice, InvoiceStatus } from '@/domain';
import {
  queryBillableDrivers,
  queryInvoices,
  queryOverdueInvoices,
  queryOwnInvoices,
} from '@/src/store/queries/invoiceQueries';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import type { TestUser } from '../support/emulator/createTestUser';
import { buildClientInvoice, buildInvoice } from '../support/invoiceBuilders';

const TODAY = '2027-03-04';

let company: TestCompany;
let logisticsOrgId: string;
let removedDriver: TestUser;
beforeAll(async () => {
  company = await createTestCompany();
  logisticsOrgId = company.logisticsOrg.id;
  removedDriver = await createTestMember(company.logisticsOrg, {
    role: 'driver',
    status: 'removed',
  });
});

async function storeInvoice(status: InvoiceStatus, driver: TestUser): Promise<string> {
  const invoice = buildInvoice({ id: randomUUID(), logisticsOrgId, status, driverId: driver.id });
  await storeDocuments('invoices', [invoice]);
  return invoice.id;
}

test('a removed driver lists their own invoices, without drafts', async () => {
  await storeInvoice('draft', removedDriver);
  const id = await storeInvoice('issued', removedDriver);

  const invoices = await removedDriver.readDocuments(queryOwnInvoices('driver', removedDriver.id));

  expect(invoices).toMatchObject([{ id }]);
});

test('a dispatcher filters invoices by driver and status', async () => {
  const { dispatcher, driver } = company;
  await storeInvoice('draft', driver);
  const id = await storeInvoice('paid', driver);

  const query = queryInvoices(
    logisticsOrgId,
    { kind: 'driver', counterpartyId: driver.id, status: 'paid' },
    TODAY,
  );

  expect(await dispatcher.readDocuments(query)).toMatchObject([{ id }]);
});

test('a dispatcher can choose a removed driver', async () => {
  const drivers = await company.dispatcher.readDocuments(queryBillableDrivers(logisticsOrgId));

  expect(drivers.map((driver) => driver.userId)).toContain(removedDriver.id);
});

describe('client invoices', () => {
  const ids = {
    draft: randomUUID(),
    overdue: randomUUID(),
    dueToday: randomUUID(),
    paid: randomUUID(),
  };

  beforeAll(() => {
    const invoices: Partial<ClientInvoice>[] = [
      { id: ids.draft },
      { id: ids.overdue, status: 'issued', dueDate: '2027-03-03', createdAt: 3 },
      { id: ids.dueToday, status: 'issued', dueDate: TODAY, createdAt: 2 },
      { id: ids.paid, status: 'paid', dueDate: '2027-03-03', createdAt: 1 },
    ];
    const owner = { logisticsOrgId, clientOrgId: company.clientOrg.id };
    return storeDocuments(
      'clientInvoices',
      invoices.map((fields) => buildClientInvoice({ ...owner, ...fields })),
    );
  });

  it('are listed for the client’s admin, without drafts', async () => {
    const invoices = await company.clientAdmin.readDocuments(
      queryOwnInvoices('client', company.clientOrg.id),
    );

    expect(invoices.map(({ id }) => id)).toEqual([ids.overdue, ids.dueToday, ids.paid]);
  });

  it.each(['client', 'driver'] as const)('are not listed for a %s', async (userName) => {
    const query = queryOwnInvoices('client', company.clientOrg.id);

    await expect(company[userName].readDocuments(query)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('hide a draft from the client’s admin', async () => {
    const query = { collection: 'clientInvoices', id: ids.draft } as const;

    await expect(company.clientAdmin.readDocuments(query)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('are overdue while unpaid after their due date', async () => {
    const query = queryOverdueInvoices(logisticsOrgId, TODAY);

    expect(await company.dispatcher.readDocuments(query)).toMatchObject([{ id: ids.overdue }]);
  });
});
