import type {
  CallableInput,
  CallableName,
  CallableOutput,
  Credentials,
  Registration,
} from '@/domain';
import type { Unsubscribe } from './deviceServices';
import type { LocalFile } from './storageServices';

export interface AuthUser {
  id: string;
  email: string;
  fullName: string;
}

export interface AuthService {
  signUp: (registration: Omit<Registration, 'phone'>) => Promise<AuthUser>;
  signIn: (credentials: Credentials) => Promise<AuthUser>;
  signOut: () => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  sendEmailVerification: () => Promise<void>;
  /** Checks the current user's password again, as account deletion requires. */
  reauthenticate: (password: string) => Promise<void>;
  deleteUser: () => Promise<void>;
  getIdToken: () => Promise<string>;
  /** Resolves once the persisted credentials have loaded. */
  getUserId: () => Promise<string | null>;
  watchUserId: (onChange: (userId: string | null) => void) => Unsubscribe;
}

export interface FunctionClient {
  call: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    timeoutMs?: number,
  ) => Promise<CallableOutput<Name>>;
}

/** Holds photos and PDFs under the keys that `domain/media` defines. */
export interface MediaStore {
  /** May fail or time out. Repeating it with the same bytes succeeds. */
  put: (key: string, file: LocalFile, signal?: AbortSignal) => Promise<void>;
  /** Resolves to an expiring URL that needs no authorization header. */
  getUrl: (key: string) => Promise<string>;
  remove: (key: string) => Promise<void>;
}

export interface ErrorReporter {
  /** Ignores network failures and refusals. `source` names the part of the app that caught it. */
  reportError: (error: unknown, source: string) => void;
}

export interface ServerClock {
  /** Rejects with `app_outdated` if the server no longer supports this version of the app. */
  fetchTime: () => Promise<number>;
}
