import type { Role, SignIn } from '@gold-shop/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionUser = Omit<SignIn, 'token'>;

/** Who is signed in. The token itself is in secure storage only. */
export interface SessionState {
  user: SessionUser | null;
  /** The server refused the token. Screens keep their state while the user signs in again. */
  expired: boolean;
}

const SIGNED_OUT: SessionState = { user: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<SessionUser>) => ({ user: payload, expired: false }),
    signedOut: () => SIGNED_OUT,
    sessionExpired(state) {
      state.expired = true;
    },
    roleChanged(state, { payload }: PayloadAction<Role>) {
      if (state.user) state.user.role = payload;
    },
  },
});

export const { signedIn, signedOut, sessionExpired, roleChanged } = sessionSlice.actions;
