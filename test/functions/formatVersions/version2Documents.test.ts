import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { parseDocument, type CollectionName } from '@/domain';
import fixture from '@/test/fixtures/v2/serverDocuments.json';
import { ACCESS_TABLE } from '@/test/rules/accessTable';
import { restoreServerDocuments } from './restoreServerDocuments';

const COLLECTIONS = Object.keys(fixture).filter((name) => name in ACCESS_TABLE);

let company: Awaited<ReturnType<typeof restoreServerDocuments>>;
beforeAll(async () => {
  company = await restoreServerDocuments(fixture);
});

test.each(COLLECTIONS as CollectionName[])('every document of %s keeps its values', (name) => {
  for (const stored of Object.values(company.collections[name]!)) {
    const document = parseDocument(name, stored);
    const readFields = Object.entries(stored).filter(([field]) => field in document);

    expect(document).toMatchObject(Object.fromEntries(readFields));
  }
});

test('an issued client invoice can be marked paid', async () => {
  const invoiceId = Object.keys(company.collections.clientInvoices!)[0]!;
  const { revision } = (await readStoredDocument('clientInvoices', invoiceId))!;

  await company.dispatcher.call('markInvoicePaid', { invoiceId, expectedRevision: revision });

  expect((await readStoredDocument('clientInvoices', invoiceId))?.status).toBe('paid');
});
