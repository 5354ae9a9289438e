import type { AlarmNotice } from '@gold-shop/core/alarmText';
import type { AlarmMessage, DeviceTokenInput } from '@gold-shop/core/api/alarms';

/** The last two are a browser's, which has no settings page to link to. */
export type PushPermission = 'granted' | 'unasked' | 'denied' | 'blocked' | 'unsupported';

export type PriceLink = Pick<AlarmMessage, 'itemId' | 'currency'>;

export interface LocalNotification extends AlarmNotice {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  opens?: PriceLink;
}

/** The device's own notifications. */
export interface Notifier {
  platform: DeviceTokenInput['platform'];
  permission(): Promise<PushPermission>;
  askPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap(listener: (link: PriceLink) => void): () => void;
  openSettings(): Promise<void>;
}

/** Work that the system runs now and then while the app is not in front. */
export interface PeriodicTask {
  define(work: () => Promise<void>): void;
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

/** Called when alarms arrive, with those that the system did not show. */
export type MessageListener = (unannounced: AlarmMessage[]) => void;

export interface PushChannel {
  /** The token for `PUT /device-token`, or null while the device cannot keep one. */
  register(): Promise<string | null>;
  /** Nothing arrives for the token afterwards, even if the server never hears of it. */
  unregister(): Promise<void>;
  onMessage(listener: MessageListener): () => void;
  openSettings(): Promise<void>;
}
