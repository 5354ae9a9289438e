import type { Role, SignIn } from '@gold-shop/core/accounts/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionExpired } from '../api/sessionExpired';

export type SessionUser = Omit<SignIn, 'token'>;

/** Who is signed in. The token itself is in secure storage only. */
interface SessionState {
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
    roleChanged(state, { payload }: PayloadAction<Role>) {
      if (state.user) state.user.role = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionExpired, (state) => {
      state.expired = true;
    }),
});

export const { signedIn, signedOut, roleChanged } = sessionSlice.actions;
