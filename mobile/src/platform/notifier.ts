import { CURRENCIES } from '@gold-shop/core/prices/items';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { Notifier, PriceLink } from './notifierTypes';

const CHANNEL_ID = 'price-alarms';
const ASKED_KEY = 'notification-permission-asked';
const isAndroid = Platform.OS === 'android';

// Without a handler, the system drops a notification that is raised while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alarms.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelMuted(): Promise<boolean> {
  if (!isAndroid) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function linkOf({ content: { data } }: Notifications.NotificationRequest): PriceLink | undefined {
  const itemId = data?.itemId;
  const currency = CURRENCIES.find((code) => code === data?.currency);
  return currency && typeof itemId === 'string' ? { itemId, currency } : undefined;
}

export const notifier: Notifier = {
  platform: isAndroid ? 'android' : 'ios',

  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelMuted()) ? 'denied' : 'granted';
    // Android 13 reports the same before the first question as after one refusal.
    return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
  },

  async askPermission() {
    // Android 13 shows the question only once a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
  },

  async show({ id, title, body, opens }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...opens }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,

  onTap(listener) {
    let lastId: string | undefined;
    const report = (response: Notifications.NotificationResponse | null): void => {
      const request = response?.notification.request;
      // The tap that launched the app can come by both routes.
      if (!request || request.identifier === lastId) return;
      lastId = request.identifier;
      Notifications.clearLastNotificationResponse();
      const link = linkOf(request);
      if (link) listener(link);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings,
};
