import { seedAccounts } from './seedAccounts';

/** Fills freshly started emulators with the sample data. */
export async function seedEmulators(): Promise<void> {
  await seedAccounts();
}
