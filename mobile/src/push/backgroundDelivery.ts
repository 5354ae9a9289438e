import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState } from 'redux-persist';
import { phoneLanguage } from '../i18n/i18n';
import { notifier } from '../platform/notifier';
import { preferencesSlice } from '../store/preferences';
import { sessionSlice } from '../store/session';
import { drainInbox } from './inbox';

async function readSaved<State>(slice: { name: string; getInitialState(): State }): Promise<State> {
  return {
    ...slice.getInitialState(),
    ...(await getStoredState({ key: slice.name, storage: AsyncStorage })),
  };
}

/** The background task. It runs with no screen and no store, so it reads what the app last saved. */
export async function deliverInBackground(): Promise<void> {
  // A token without a user was left in the keychain by an earlier install.
  if (!(await readSaved(sessionSlice)).user) return;
  if ((await notifier.permission()) !== 'granted') return;
  await drainInbox((await readSaved(preferencesSlice)).language ?? phoneLanguage());
}
