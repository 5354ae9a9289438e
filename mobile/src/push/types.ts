import type { AlarmMessage } from '@gold-shop/core/alarms/schemas';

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
