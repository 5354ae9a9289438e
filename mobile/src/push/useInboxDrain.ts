import { useEffect, useRef } from 'react';
import { alarmsApi } from '../api/alarms';
import { toFailure } from '../api/failure';
import { useWords } from '../i18n/useWords';
import { notifier } from '../platform/notifier';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { drainInbox } from './inbox';
import { pushChannel } from './pushChannel';

/** Resolves to whether the server now keeps the user's alarms for this device. */
const bindDevice = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  const token = await pushChannel.register();
  if (!token) return false;
  const device = { token, platform: notifier.platform };
  const { error } = await dispatch(alarmsApi.endpoints.bindDevice.initiate(device, { track: false }));
  return !error;
};

/** Binds the device to the session, then drains its inbox on launch, on resume and with each price refresh. */
export function useInboxDrain(inFront: boolean): void {
  const dispatch = useAppDispatch();
  const { language } = useWords();
  const refreshedAt = useAppSelector((state) => state.prices.answeredAt);
  const binding = useRef<Promise<boolean>>(undefined);

  useEffect(() => {
    if (!inFront) return;
    const bindNextTime = (): void => (binding.current = undefined);
    binding.current ??= dispatch(bindDevice());
    binding.current
      .then((bound) => (bound ? drainInbox(language) : bindNextTime()))
      .catch((error: unknown) => {
        // After any other failure the messages wait for the next drain.
        if (toFailure(error).code === 'unauthenticated') bindNextTime();
      });
  }, [dispatch, inFront, language, refreshedAt]);
}
