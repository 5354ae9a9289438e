import type { AlarmNotice } from '@gold-shop/core/alarms/alarmText';
import type { AlarmMessage, DeviceTokenInput } from '@gold-shop/core/alarms/schemas';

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
