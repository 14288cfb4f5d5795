import { getAuth } from 'firebase-admin/auth';
import type { Profile, User } from '@/domain';
import { adminApp, storeDocuments } from '../emulators/adminDatabase';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS, type TestLogin } from './testLogins';

/** Keyed by user id. */
const BILLING_DETAILS: Record<string, Partial<Profile>> = {
  [TEST_LOGINS.tomas.id]: {
    billingName: 'Verbeke Convoy',
    billingAddress: 'Vlasakkerstraat 9, 8500 Kortrijk',
    taxId: 'BE 0999.204.718',
  },
  [TEST_LOGINS.sanne.id]: {
    billingAddress: 'Touwslagerij 31, 4811 Breda',
    taxId: 'NL 0099.47.180.B01',
  },
  [TEST_LOGINS.jonas.id]: {
    billingAddress: 'Tuchmacherweg 5, 52062 Aachen',
    taxId: 'DE 999 392 042',
  },
};

function createAccount({ id, email, fullName }: TestLogin) {
  const account = { uid: id, email, displayName: fullName, password: TEST_LOGIN_PASSWORD };
  return getAuth(adminApp).createUser({ ...account, emailVerified: true });
}

function buildProfile({ id, email, fullName, phone }: TestLogin): User {
  return {
    id,
    email,
    fullName,
    phone,
    emailNotifications: true,
    billingName: null,
    billingAddress: null,
    taxId: null,
    createdAt: Date.now(),
    ...BILLING_DETAILS[id],
  };
}

export async function seedAccounts(): Promise<void> {
  const logins = Object.values(TEST_LOGINS);
  await Promise.all(logins.map(createAccount));
  await storeDocuments('users', logins.map(buildProfile));
}
