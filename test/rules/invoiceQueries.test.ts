import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { InvoiceStatus } from '@/domain';
import {
  queryBillableDrivers,
  queryInvoices,
  queryOwnInvoices,
} from '@/src/store/queries/invoiceQueries';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import type { TestUser } from '../support/emulator/createTestUser';
import { buildInvoice } from '../support/invoiceBuilders';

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

  const invoices = await removedDriver.readDocuments(queryOwnInvoices(removedDriver.id));

  expect(invoices).toMatchObject([{ id }]);
});

test('a dispatcher filters invoices by driver and status', async () => {
  const { dispatcher, driver } = company;
  await storeInvoice('draft', driver);
  const id = await storeInvoice('paid', driver);

  const query = queryInvoices(logisticsOrgId, { driverId: driver.id, status: 'paid' });

  expect(await dispatcher.readDocuments(query)).toMatchObject([{ id }]);
});

test('a dispatcher can choose a removed driver', async () => {
  const drivers = await company.dispatcher.readDocuments(queryBillableDrivers(logisticsOrgId));

  expect(drivers.map((driver) => driver.userId)).toContain(removedDriver.id);
});
