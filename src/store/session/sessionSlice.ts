import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { appRoleSchema, type TransferLink } from '@/domain';
import type { AuthUser } from '@/src/services/backendServices';

const roleSelectionSchema = z.object({
  organizationId: z.string(),
  appRole: appRoleSchema,
});
export type RoleSelection = z.infer<typeof roleSelectionSchema>;

export const storedSessionSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), fullName: z.string() }).nullable(),
  selection: roleSelectionSchema.nullable(),
  lastSelection: roleSelectionSchema.nullable(),
  /** The last sign-up on this phone, until its profile is stored. */
  pendingSignUp: z
    .object({ email: z.string(), fullName: z.string(), phone: z.string().nullable().default(null) })
    .nullable()
    .default(null),
  /** From the user's confirmation until the deletion succeeds or is refused. */
  isDeletingAccount: z.boolean().default(false),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState extends StoredSession {
  isRestored: boolean;
  /** Firebase's user: `undefined` until it has loaded, which can take a minute without signal. */
  authUserId?: string | null;
  /** An email's link, which waits for sign-in and for its organization. It is not stored. */
  pendingLink: TransferLink | null;
}

const initialState: SessionState = {
  isRestored: false,
  user: null,
  selection: null,
  lastSelection: null,
  pendingSignUp: null,
  isDeletingAccount: false,
  pendingLink: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<StoredSession | null>) => ({
      ...state,
      ...payload,
      isRestored: true,
    }),
    authUserChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.authUserId = payload;
    },
    signUpStarted: (state, { payload }: PayloadAction<StoredSession['pendingSignUp']>) => {
      state.pendingSignUp = payload;
    },
    signedIn: (state, { payload }: PayloadAction<AuthUser>) => {
      state.user = payload;
      state.authUserId = payload.id;
      if (state.pendingSignUp?.email === payload.email) state.pendingSignUp = null;
    },
    signedOut: (state) => {
      state.user = null;
      state.selection = null;
      state.isDeletingAccount = false;
    },
    accountDeletionStarted: (state) => {
      state.isDeletingAccount = true;
    },
    accountDeletionRefused: (state) => {
      state.isDeletingAccount = false;
    },
    pendingLinkChanged: (state, { payload }: PayloadAction<TransferLink | null>) => {
      state.pendingLink = payload;
    },
    roleSelected: (state, { payload }: PayloadAction<RoleSelection>) => {
      state.selection = payload;
      state.lastSelection = payload;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectUser: (state) => state.user,
    /** True while requests carry the credentials of the session's user. */
    selectIsAuthenticated: ({ user, authUserId }) => user !== null && user.id === authUserId,
    /** The app stays usable with an expired session, so a driver without signal can keep working. */
    selectIsSessionExpired: ({ user, authUserId }) =>
      user !== null && authUserId !== undefined && user.id !== authUserId,
  },
});

export const {
  accountDeletionRefused,
  accountDeletionStarted,
  signUpStarted,
  authUserChanged,
  pendingLinkChanged,
  roleSelected,
  sessionRestored,
  signedIn,
  signedOut,
} = sessionSlice.actions;
export const { selectIsAuthenticated, selectIsSessionExpired, selectSession, selectUser } =
  sessionSlice.selectors;
