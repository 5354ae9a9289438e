import { useEffect, useRef } from 'react';
import { alarmsApi } from '../api/alarms';
import { toFailure } from '../api/failure';
import { useLiveSignal, watchInbox } from '../api/liveSignals';
import { useWords } from '../i18n/useWords';
import { notifier } from '../platform/notifier';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';
import { drainInbox } from './inbox';
import { pushChannel } from './pushChannel';
import { useUntilDone } from './useUntilDone';

/** Resolves to the device's token, once the server keeps the user's alarms for it. */
const bindDevice = (): AppThunk<Promise<string>> => async (dispatch) => {
  const token = await pushChannel.register();
  if (!token) throw new Error('The device cannot keep a token');
  const device = { token, platform: notifier.platform };
  await dispatch(alarmsApi.endpoints.bindDevice.initiate(device, { track: false })).unwrap();
  return token;
};

/** Binds the device to the session, then drains its inbox on launch, on resume and on the server's signal. */
export function useInboxDrain(): void {
  const dispatch = useAppDispatch();
  const { language } = useWords();
  const binding = useRef<Promise<string>>(undefined);

  const drain = useUntilDone(async () => {
    const bindNextTime = (error: unknown): never => {
      binding.current = undefined;
      throw error;
    };
    binding.current ??= dispatch(bindDevice()).catch(bindNextTime);
    watchInbox(await binding.current);
    await drainInbox(language).catch((error: unknown) =>
      toFailure(error).code === 'unauthenticated' ? bindNextTime(error) : Promise.reject(error),
    );
  });
  useLiveSignal('inbox', drain);
  useEffect(() => () => watchInbox(null), []);
}
