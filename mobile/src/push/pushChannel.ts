import { notifier } from '../platform/notifier';
import { periodicTask } from '../platform/periodicTask';
import { deviceToken } from './deviceToken';
import { onMessage } from './inbox';
import { abortInboxWork, withInboxLock } from './inboxLock';
import type { PushChannel } from './types';

/** Push with no vendor: the device fetches its inbox and raises the notifications itself. */
export const pushChannel: PushChannel = {
  register: () =>
    withInboxLock(async () => {
      const token = (await deviceToken.read()) ?? (await deviceToken.create());
      // Where the system refuses background work, the open app and the e-mail still deliver.
      await periodicTask.schedule().catch(() => {});
      return token;
    }).catch(() => null),

  unregister() {
    abortInboxWork();
    return withInboxLock(async () => {
      await Promise.allSettled([periodicTask.cancel(), notifier.dismissAll()]);
      await deviceToken.remove();
    });
  },

  onMessage,
  openSettings: notifier.openSettings,
};
