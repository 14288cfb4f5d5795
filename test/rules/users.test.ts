import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, type Profile } from '@/domain';
import { queryUser } from '@/src/store/queries/sessionQueries';
import { buildUser } from '../support/builders';
import { createTestUser, type TestUser } from '../support/emulator/createTestUser';
import { tryWrite } from './ruleFixtures';

describe('a user without a profile', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser();
    await adminFirestore.collection('users').doc(user.id).delete();
  });

  it('reads it as missing', async () => {
    expect(await user.database.getDocument(queryUser(user.id))).toBeNull();
  });

  it.each([
    ['an email other than their own', { email: 'nadia@nordvia.example' }],
    ['a role', { role: 'admin' }],
  ])('cannot create one with %s', async (_, fields) => {
    const profile = { ...buildUser({ id: user.id, email: user.email }), ...fields };

    expect(await tryWrite(user, 'users', profile)).toBe('denied');
  });
});

describe('a user with a profile', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser();
  });

  it('changes every profile field', async () => {
    const profile: Profile = {
      fullName: 'Łukasz Тарас',
      phone: null,
      emailNotifications: false,
      billingName: 'n'.repeat(MAX_NAME_LENGTH),
      billingAddress: 'a'.repeat(MAX_ADDRESS_LENGTH),
      taxId: 'BE0123456749',
    };

    expect(await tryWrite(user, 'users', { id: user.id, ...profile })).toBe('allowed');
  });

  it.each([
    ['another email', { email: 'nadia@nordvia.example' }],
    ['another creation time', { createdAt: 0 }],
    ['a role', { role: 'admin' }],
    ['an empty name', { fullName: '' }],
    ['a phone that is not text', { phone: 32470004107 }],
    ['a preference that is not a boolean', { emailNotifications: 'no' }],
    ['an overlong address', { billingAddress: 'a'.repeat(MAX_ADDRESS_LENGTH + 1) }],
  ])('cannot write %s', async (_, fields) => {
    expect(await tryWrite(user, 'users', { id: user.id, ...fields })).toBe('denied');
  });
});
