import type { Credentials, Registration } from '../../domain';
import type { Unsubscribe } from './deviceServices';

export interface AuthUser {
  id: string;
  email: string;
  fullName: string;
}

export interface AuthService {
  signUp: (registration: Registration) => Promise<AuthUser>;
  signIn: (credentials: Credentials) => Promise<AuthUser>;
  signOut: () => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  /** Checks the current user's password again, as account deletion requires. */
  reauthenticate: (password: string) => Promise<void>;
  deleteUser: () => Promise<void>;
  getIdToken: () => Promise<string>;
  /** Resolves once the persisted credentials have loaded. */
  getUserId: () => Promise<string | null>;
  watchUserId: (onChange: (userId: string | null) => void) => Unsubscribe;
}
