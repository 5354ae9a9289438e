import type { SignIn } from '@gold-shop/core/accounts/schemas';
import { authApi } from '../api/auth';
import { isUnanswered, toFailure } from '../api/failure';
import { sessionToken } from '../api/sessionToken';
import { PRIVATE_TAGS, shopApi } from '../api/shopApi';
import { pushChannel } from '../push/pushChannel';
import type { AppThunk } from '../store/createAppStore';
import { deletingChanged, signedIn, signedOut, type SessionUser } from '../store/session';
import { revokeSoon } from './signOutQueue';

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
    const replaced = await sessionToken.read().catch(() => null);
    await sessionToken.write(token);
    if (replaced && replaced !== token) await revokeSoon(replaced);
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
  if (token) await revokeSoon(token);
  dispatch(forgetSession());
};

/** Resolves to whether the server confirmed it. Either way the user is signed out, unless it rejects. */
export const deleteAccount = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const isRepeat = getState().session.deleting;
  dispatch(deletingChanged(true));
  const { error } = await dispatch(authApi.endpoints.deleteAccount.initiate(undefined, { track: false }));
  // The first request most likely ended the session. A sign-in now would create a new account.
  const isGone = isRepeat && getState().session.deleting && toFailure(error).code === 'unauthenticated';
  if (error && !isGone) {
    if (!isUnanswered(error)) dispatch(deletingChanged(false));
    throw error;
  }
  dispatch(forgetSession());
  return !error;
};
