import { getAuth } from 'firebase-admin/auth';
import type { User } from '@/domain';
import { adminApp, storeDocuments } from '../emulators/adminDatabase';
import { BILLING_DETAILS } from './samples/billingDetails';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS, type TestLogin } from './testLogins';

function createAccount({ id, email, fullName }: TestLogin) {
  const account = { uid: id, email, displayName: fullName, password: TEST_LOGIN_PASSWORD };
  return getAuth(adminApp).createUser(account);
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
