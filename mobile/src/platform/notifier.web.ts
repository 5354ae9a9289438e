import type { Notifier, PriceLink } from './notifierTypes';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;
const isSupported = window.isSecureContext && 'Notification' in window;

const onScreen = new Set<Notification>();
const tapListeners = new Set<(link: PriceLink) => void>();

async function askPermission(): Promise<void> {
  if (isSupported) await Notification.requestPermission();
}

export const notifier: Notifier = {
  platform: 'web',
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  askPermission,

  async show({ id, title, body, opens }) {
    const notification = new Notification(title, { body, tag: id });
    onScreen.add(notification);
    notification.onclose = () => onScreen.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      if (opens) tapListeners.forEach((listener) => listener(opens));
    };
  },

  dismissAll: async () => onScreen.forEach((notification) => notification.close()),

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  // A page cannot open the browser's settings; its question is the nearest thing.
  openSettings: askPermission,
};
