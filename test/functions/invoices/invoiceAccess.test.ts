import { randomUUID } from 'node:crypto';
import { storeDocuments } from '../../../dev/emulators/adminDatabase';
import type { InvoiceStatus } from '../../../domain';
import {
  queryBillableDrivers,
  queryInvoices,
  queryOwnInvoices,
} from '../../../src/store/queries/invoiceQueries';
import {
  createTestCallers,
  listAllowedCallers,
  type TestCallers,
} from '../../support/emulator/createTestCallers';
import type { TestUser } from '../../support/emulator/createTestUser';
import {
  BILLING_PERIOD,
  createSampleDraft,
  readInvoice,
} from '../../support/emulator/invoiceFixtures';

let callers: TestCallers;
let logisticsOrgId: string;
let sample: Awaited<ReturnType<typeof createSampleDraft>>;
beforeAll(async () => {
  callers = await createTestCallers();
  logisticsOrgId = callers.company.logisticsOrg.id;
  sample = await createSampleDraft(callers.company);
});

async function storeSampleCopy(status: InvoiceStatus, driver: TestUser): Promise<string> {
  const id = randomUUID();
  const invoice = await readInvoice(sample.invoiceId);
  await storeDocuments('invoices', [{ ...invoice, id, status, driverId: driver.id }]);
  return id;
}

test.each([
  ['generateInvoices', 'draft', ['dispatcher']],
  ['exportInvoiceLines', 'draft', ['dispatcher']],
  ['listUninvoicedLines', 'draft', ['dispatcher']],
  ['addInvoiceLines', 'draft', ['dispatcher']],
  ['removeInvoiceLine', 'draft', ['dispatcher']],
  ['correctInvoicePrice', 'draft', ['dispatcher']],
  ['deleteInvoice', 'draft', ['dispatcher']],
  ['issueInvoice', 'draft', ['dispatcher']],
  ['markInvoicePaid', 'issued', ['dispatcher']],
  ['prepareInvoicePdf', 'draft', ['dispatcher']],
  ['prepareInvoicePdf', 'issued', ['dispatcher', 'driver']],
] as const)('%s with status %s is allowed only to %j', async (name, status, expectedCallers) => {
  const { missionId } = sample;
  const lineId = `fee/${missionId}`;

  const allowedCallers = await listAllowedCallers(callers, async (user) => {
    // Each callable ignores the fields that it does not declare.
    const input = {
      ...BILLING_PERIOD,
      invoiceId: await storeSampleCopy(status, callers.users.driver),
      logisticsOrgId,
      driverId: null,
      missionId,
      lineId,
      lineIds: [lineId],
      priceCents: 18_000,
      reason: 'Waited at pickup',
      decimalSeparator: '.' as const,
    };
    return user.call(name, input);
  });

  expect(allowedCallers).toEqual(expectedCallers);
});

test('a removed driver lists their own invoices, without drafts', async () => {
  const { removedDriver } = callers.users;
  await storeSampleCopy('draft', removedDriver);
  const id = await storeSampleCopy('issued', removedDriver);

  const invoices = await removedDriver.readDocuments(queryOwnInvoices(removedDriver.id));

  expect(invoices).toMatchObject([{ id }]);
});

test('a dispatcher filters invoices by driver and status', async () => {
  const { dispatcher, unassignedDriver: driver } = callers.users;
  await storeSampleCopy('draft', driver);
  const id = await storeSampleCopy('paid', driver);

  const query = queryInvoices(logisticsOrgId, { driverId: driver.id, status: 'paid' });

  expect(await dispatcher.readDocuments(query)).toMatchObject([{ id }]);
});

test('a dispatcher can choose a removed driver', async () => {
  const { dispatcher, removedDriver } = callers.users;

  const drivers = await dispatcher.readDocuments(queryBillableDrivers(logisticsOrgId));

  expect(drivers.map((driver) => driver.userId)).toContain(removedDriver.id);
});
