import type { SignIn } from '@gold-shop/core/accounts/schemas';
import { authApi } from '../api/auth';
import { sessionToken } from '../api/sessionToken';
import { PRIVATE_TAGS, shopApi } from '../api/shopApi';
import { pushChannel } from '../push/pushChannel';
import type { AppThunk } from '../store/createAppStore';
import { signedIn, signedOut, type SessionUser } from '../store/session';

/** Nothing fetched for another user stays in the cache. */
export const becomeUser =
  (user: SessionUser): AppThunk =>
  (dispatch, getState) => {
    const previous = getState().session.user;
    dispatch(signedIn(user));
    const isAnotherUser = previous !== null && previous.userId !== user.userId;
    dispatch(isAnotherUser ? shopApi.util.resetApiState() : shopApi.util.invalidateTags([...PRIVATE_TAGS]));
  };

export const beginSession =
  ({ token, ...user }: SignIn): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (getState().session.user?.userId !== user.userId) await pushChannel.unregister();
    await sessionToken.write(token);
    dispatch(becomeUser(user));
  };

/** Forgets the user on this device. The cart, portfolio and calculator stay. */
export const forgetSession = (): AppThunk => (dispatch) => {
  dispatch(signedOut());
  dispatch(shopApi.util.resetApiState());
};

/** Takes effect here before the server is told, so a slow or missing network cannot hold it up. */
export const endSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await sessionToken.read().catch(() => null);
  dispatch(forgetSession());
  if (token) void dispatch(authApi.endpoints.revokeSession.initiate(token, { track: false }));
};
