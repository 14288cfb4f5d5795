import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createEmulatorClients } from '../emulators/createEmulatorClients';
import type { SignedInUser } from './missions/sendTransition';
import { TEST_LOGIN_PASSWORD, type SampleAccount } from './testLogins';

const sessions = new Map<string, Promise<SignedInUser>>();

async function signIn({ id, email }: SampleAccount): Promise<SignedInUser> {
  const services = createFirebaseServices(createEmulatorClients({ appName: id }));
  const user = await services.auth.signIn({ email, password: TEST_LOGIN_PASSWORD });
  return { ...user, ...services };
}

/** Resolves to this process's session for `account`, and signs in on first use. */
export function signInOnce(account: SampleAccount): Promise<SignedInUser> {
  const session = sessions.get(account.id) ?? signIn(account);
  sessions.set(account.id, session);
  return session;
}
