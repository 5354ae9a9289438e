import { alarmNotice } from '@gold-shop/core/alarms/alarmText';
import type { AlarmMessage } from '@gold-shop/core/alarms/schemas';
import type { Language } from '@gold-shop/core/common/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { httpClient } from '../api/httpClient';
import { serverNow } from '../api/serverClock';
import { notifier } from '../platform/notifier';
import { deviceToken } from './deviceToken';
import { withInboxLock } from './inboxLock';
import type { MessageListener } from './types';

// The ids already shown. The server repeats a message until an acknowledgement gets through.
const TOLD_KEY = 'alarms-told';

const listeners = new Set<MessageListener>();

export function onMessage(listener: MessageListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// With storage failing, an alarm told twice is better than one never told.
async function readTold(waiting: AlarmMessage[]): Promise<string[]> {
  const saved = await AsyncStorage.getItem(TOLD_KEY).catch(() => null);
  return waiting.map(({ id }) => id).filter((id) => saved?.includes(id));
}

const saveTold = (ids: string[]): Promise<void> => AsyncStorage.setItem(TOLD_KEY, ids.join()).catch(() => {});

/** Resolves to whether the system showed it. */
async function notify(message: AlarmMessage, language: Language): Promise<boolean> {
  const { id, itemId, currency } = message;
  if ((await notifier.permission()) !== 'granted') return false;
  return notifier
    .show({ id, opens: { itemId, currency }, ...alarmNotice(message, language, serverNow()) })
    .then(
      () => true,
      () => false,
    );
}

/** Resolves to the ids the user now knows of. What nobody could show stays for the open app. */
async function tell(waiting: AlarmMessage[], language: Language, signal: AbortSignal): Promise<string[]> {
  const told = await readTold(waiting);
  const unannounced: AlarmMessage[] = [];
  for (const message of waiting.filter(({ id }) => !told.includes(id))) {
    if (signal.aborted) break;
    if (await notify(message, language)) {
      told.push(message.id);
      await saveTold(told);
    } else unannounced.push(message);
  }
  if (signal.aborted || listeners.size === 0) return told;

  listeners.forEach((listener) => listener(unannounced));
  told.push(...unannounced.map(({ id }) => id));
  await saveTold(told);
  return told;
}

/** Shows each waiting alarm once, then acknowledges it. */
export function drainInbox(language: Language): Promise<void> {
  return withInboxLock(async (signal) => {
    const token = await deviceToken.read();
    if (!token) return;
    const request = { signal, headers: { Authorization: `Bearer ${token}` } };
    const { items } = (await httpClient.get<{ items: AlarmMessage[] }>('/inbox', request)).data;
    if (items.length === 0) return;
    await httpClient.post('/inbox/ack', { ids: await tell(items, language, signal) }, request);
  });
}
