import type { SignIn } from '@gold-shop/core/api/accounts';
import { authApi } from '../api/auth';
import { sessionToken } from '../api/sessionToken';
import { PRIVATE_TAGS, shopApi } from '../api/shopApi';
import type { AppThunk } from '../store/createAppStore';
import { signedIn, signedOut } from '../store/session';

export const beginSession =
  ({ token, ...user }: SignIn): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previous = getState().session.user;
    await sessionToken.write(token);
    dispatch(signedIn(user));
    const isAnotherUser = previous !== null && previous.userId !== user.userId;
    dispatch(isAnotherUser ? shopApi.util.resetApiState() : shopApi.util.invalidateTags([...PRIVATE_TAGS]));
  };

/** Forgets the user on this device. The cart, portfolio and calculator stay. */
export const forgetSession = (): AppThunk => (dispatch) => {
  dispatch(signedOut());
  dispatch(shopApi.util.resetApiState());
};

/** Works offline too: the token is then only deleted here. */
export const endSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(authApi.endpoints.revokeSession.initiate(undefined, { track: false }));
  dispatch(forgetSession());
};
