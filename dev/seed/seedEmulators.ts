import dayjs from 'dayjs';
import { buildSampleMissions } from './samples/buildSampleMissions';
import { seedAccounts } from './seedAccounts';
import { seedFleets } from './seedFleets';
import { seedInvoices } from './seedInvoices';
import { seedMissions } from './seedMissions';
import { seedOrganizations, seedPendingInvite } from './seedOrganizations';

/** Fills freshly started emulators with a week of sample data, through the real functions. */
export async function seedEmulators(): Promise<void> {
  const now = dayjs();
  await seedAccounts();
  await seedOrganizations();
  await seedFleets();
  await seedMissions(buildSampleMissions(now));
  await seedInvoices(now);
  // Sent last, so that its email is at the top of the inbox.
  await seedPendingInvite();
}
