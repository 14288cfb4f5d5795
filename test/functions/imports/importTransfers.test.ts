import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readEmailLogs } from '@/test/support/emulator/readInbox';
import {
  buildPreviewInput,
  buildTransferCsv,
  buildTransferRows,
  TRANSFER_HEADER,
} from '@/test/support/importFiles';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function previewFile(csv: string) {
  return company.clientAdmin.call(
    'previewTransferImport',
    buildPreviewInput(company.clientOrg.id, csv),
  );
}

async function importFile(csv: string) {
  const input = { fleetId: company.fleet.id, transfers: (await previewFile(csv)).items };
  await company.clientAdmin.call('importTransfers', input);
  return input;
}

function readMissions() {
  return readStoredDocuments('missions', 'clientOrgId', company.clientOrg.id);
}

test('a row becomes a vehicle and its request', async () => {
  await importFile(buildTransferCsv(1));

  const [vehicle] = await readStoredDocuments('vehicles', 'createdBy', company.clientAdmin.id);
  expect(await readMissions()).toMatchObject([
    {
      status: 'requested',
      vehicleId: vehicle!.id,
      vehicle: { plate: 'GW-100-TA' },
      clientReference: 'PO-7741',
    },
  ]);
});

test('a row with a stored plate requests that vehicle', async () => {
  await importFile(buildTransferCsv(1).replace('GW-100-TA', 'gt482lm'));

  expect(await readMissions()).toMatchObject([{ vehicleId: company.vehicle.id }]);
});

test('a repeated import adds nothing', async () => {
  const input = await importFile(buildTransferCsv(2));

  expect(await company.clientAdmin.call('importTransfers', input)).toEqual({ importedCount: 0 });
});

test('the preview of an extended file offers only its new row', async () => {
  await importFile(buildTransferCsv(1));

  const { rows } = await previewFile(buildTransferCsv(2));

  expect(rows).toMatchObject([
    { status: 'skipped', description: 'Already requested as KR-1001' },
    { status: 'new' },
  ]);
});

test('a row that someone has requested by hand is skipped', async () => {
  const csv = buildTransferCsv(1).replace('GW-100-TA', 'gt482lm');
  const [transfer] = (await previewFile(csv)).items;
  await storeMission(company, { ...transfer!.trip, status: 'requested' });

  const { rows } = await previewFile(csv);

  expect(rows).toMatchObject([{ status: 'skipped', description: 'Already requested as KR-1001' }]);
});

test('a row whose times changed after its import says that they were not applied', async () => {
  await importFile(buildTransferCsv(1));

  const { rows } = await previewFile(buildTransferCsv(1).replace('07:00', '11:00'));

  expect(rows).toMatchObject([
    { status: 'skipped', description: expect.stringContaining('with other times') },
  ]);
});

test('a repeated row is skipped', async () => {
  const [row] = buildTransferRows(1);

  const { rows } = await previewFile([TRANSFER_HEADER, row, row].join('\n'));

  expect(rows.map(({ status }) => status)).toEqual(['new', 'skipped']);
});

test('a batch of more than one transaction sends each member one email', async () => {
  await importFile(buildTransferCsv(51));

  const emails = await readEmailLogs('logisticsOrgId', company.logisticsOrg.id);
  expect(emails.filter(({ toEmail }) => toEmail === company.client.email)).toMatchObject([
    { subject: expect.stringContaining('51 transfers requested') },
  ]);
});
