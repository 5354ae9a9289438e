import { useState } from 'react';
import { authApi } from '../../api/auth';
import { isUnanswered, toFailure } from '../../api/failure';
import { serverNow } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { randomId } from '../../platform/randomId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pendingCodeChanged } from '../../store/session';

/** Rejects with the failure, unless the code is mailed or most likely on its way. */
export type AskForCode = (email: string) => Promise<void>;

/** The app chooses the challenge and keeps it before asking, so a code works even if no reply arrives. */
export function useCodeRequest(): AskForCode {
  const dispatch = useAppDispatch();
  const { language } = useWords();
  const [requestCode] = authApi.useRequestCodeMutation();
  const earlier = useAppSelector((state) => state.session.pendingCode);
  const [newChallenge] = useState(randomId);
  const challenge = earlier?.challenge ?? newChallenge;

  return async (email) => {
    const pending = { email, challenge, askedAtMs: serverNow(), mailed: false };
    dispatch(pendingCodeChanged({ ...pending, mailed: earlier?.email === email && earlier.mailed }));
    const { data, error } = await requestCode({ email, challenge, language });
    const refused = error !== undefined && !isUnanswered(error);
    dispatch((_dispatch, getState) => {
      // The user may have signed in or left meanwhile.
      if (!getState().session.pendingCode) return;
      dispatch(
        pendingCodeChanged(refused ? earlier : { ...pending, mailed: data !== undefined && !data.delayed }),
      );
    });
    if (error && toFailure(error).code !== 'timeout') throw error;
  };
}
