import type { Role, SignIn } from '@gold-shop/core/accounts/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionExpired } from '../api/sessionExpired';

export type SessionUser = Omit<SignIn, 'token'>;

export interface PendingCode {
  email: string;
  challenge: string;
  askedAtMs: number;
  /** False until the server has said that the e-mail went out. */
  mailed: boolean;
}

/** Who is signed in. The token itself is in secure storage only. */
interface SessionState {
  user: SessionUser | null;
  /** The server refused the token. Screens keep their state while the user signs in again. */
  expired: boolean;
  /** Kept on the device, because a phone may end the app while its owner reads the e-mail. */
  pendingCode: PendingCode | null;
  /** The account's deletion was sent, and no answer has come. */
  deleting: boolean;
}

const SIGNED_OUT: SessionState = { user: null, expired: false, pendingCode: null, deleting: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<SessionUser>) => ({ ...SIGNED_OUT, user: payload }),
    signedOut: () => SIGNED_OUT,
    roleChanged(state, { payload }: PayloadAction<Role>) {
      if (state.user) state.user.role = payload;
    },
    pendingCodeChanged(state, { payload }: PayloadAction<PendingCode | null>) {
      state.pendingCode = payload;
    },
    deletingChanged(state, { payload }: PayloadAction<boolean>) {
      state.deleting = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionExpired, (state) => {
      state.expired = true;
    }),
});

export const { signedIn, signedOut, roleChanged, pendingCodeChanged, deletingChanged } = sessionSlice.actions;
