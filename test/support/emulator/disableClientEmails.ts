import type { TestCompany } from './createTestCompany';

/** Delivering a transition's emails takes the emulator longer than the transition itself. */
export async function disableClientEmails({ client, clientAdmin }: TestCompany): Promise<void> {
  for (const { id, database } of [client, clientAdmin]) {
    await database.writeDocuments([
      { collection: 'users', id, fields: { emailNotifications: false } },
    ]);
  }
}
