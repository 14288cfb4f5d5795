import { createFirebaseServices } from '@/src/services/firebase/createFirebaseServices';
import { createEmulatorClients } from '../emulators/createEmulatorClients';
import type { SignedInUser } from './missions/sendTransition';
import { TEST_LOGIN_PASSWORD, type TestLogin } from './testLogins';

const sessions = new Map<string, Promise<SignedInUser>>();

async function signIn({ id, email }: TestLogin): Promise<SignedInUser> {
  const services = createFirebaseServices(createEmulatorClients({ appName: id }));
  const user = await services.auth.signIn({ email, password: TEST_LOGIN_PASSWORD });
  return { ...user, ...services };
}

/** Resolves to this process's session for `login`, and signs in on first use. */
export function signInOnce(login: TestLogin): Promise<SignedInUser> {
  const session = sessions.get(login.id) ?? signIn(login);
  sessions.set(login.id, session);
  return session;
}
