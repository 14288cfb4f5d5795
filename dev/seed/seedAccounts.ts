import { getAuth } from 'firebase-admin/auth';
import type { User } from '../../domain';
import { adminApp, storeDocuments } from '../emulators/adminDatabase';
import { BILLING_DETAILS, OTHER_ACCOUNTS } from './samples/accounts';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS, type SampleAccount } from './testLogins';

function createAccount({ id, email, fullName }: SampleAccount) {
  const account = { uid: id, email, displayName: fullName, password: TEST_LOGIN_PASSWORD };
  return getAuth(adminApp).createUser(account);
}

function buildProfile({ id, email, fullName, phone }: SampleAccount): User {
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
  const accounts = Object.values({ ...TEST_LOGINS, ...OTHER_ACCOUNTS });
  await Promise.all(accounts.map(createAccount));
  await storeDocuments('users', accounts.map(buildProfile));
}
