import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import { AppError } from '@/domain';
import type { AuthService, AuthUser } from '../backendServices';
import { runFirebaseRequest } from './firebaseErrors';

function toAuthUser(user: User): AuthUser {
  const email = user.email ?? '';
  return { id: user.uid, email, fullName: user.displayName ?? email };
}

export function createAuthService(auth: Auth): AuthService {
  function requireCurrentUser(): User {
    if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null.');
    return auth.currentUser;
  }

  return {
    signUp: ({ email, password, fullName }) =>
      runFirebaseRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        await updateProfile(user, { displayName: fullName });
        return toAuthUser(user);
      }),
    signIn: ({ email, password }) =>
      runFirebaseRequest(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),
    signOut: () => runFirebaseRequest(() => signOut(auth)),
    sendPasswordReset: (email) => runFirebaseRequest(() => sendPasswordResetEmail(auth, email)),
    sendEmailVerification: () =>
      runFirebaseRequest(() => sendEmailVerification(requireCurrentUser())),
    reauthenticate: (password) =>
      runFirebaseRequest(async () => {
        const user = requireCurrentUser();
        const credential = EmailAuthProvider.credential(toAuthUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),
    deleteUser: () => runFirebaseRequest(() => deleteUser(requireCurrentUser())),
    getIdToken: () =>
      runFirebaseRequest(async () => {
        await auth.authStateReady();
        return requireCurrentUser().getIdToken();
      }),
    getUserId: async () => {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
  };
}
