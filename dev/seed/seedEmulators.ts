import dayjs from 'dayjs';
import { buildPastMissions } from './samples/buildPastMissions';
import { buildSampleMissions } from './samples/buildSampleMissions';
import { seedAccounts } from './seedAccounts';
import { seedFleets } from './seedFleets';
import { seedHistory } from './seedHistory';
import { seedInvoices } from './seedInvoices';
import { seedMissions } from './seedMissions';
import {
  seedDriverProfiles,
  seedOrganizations,
  seedPendingInvite,
  seedRateCards,
} from './seedOrganizations';
import { seedPastInvoices } from './seedPastInvoices';

/** Fills freshly started emulators with six months of history, then a week through the real functions. */
export async function seedEmulators(): Promise<void> {
  const now = dayjs();
  await seedAccounts();
  await seedHistory(buildPastMissions(now));
  await seedOrganizations();
  await seedRateCards();
  await seedDriverProfiles();
  await seedPastInvoices(now);
  await seedFleets();
  await seedMissions(buildSampleMissions(now));
  await seedInvoices(now);
  // Sent last, so that its email is at the top of the inbox.
  await seedPendingInvite();
}
