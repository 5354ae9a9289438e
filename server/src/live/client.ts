import type { Duplex } from 'node:stream';
import type { LiveMessage } from '@gold-shop/core/prices/live';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { Sender, WebSocket } from 'ws';

declare module 'ws' {
  // Exported by ws, but missing from its types.
  export const Sender: {
    frame(data: Buffer, options: { fin: boolean; opcode: number; mask: boolean }): Buffer[];
  };
}

const TEXT_OPCODE = 1;
/** Room for the first message of the largest board, which a slow network may still be taking. */
const MAX_UNSENT_BYTES = 48 * 1024;

/** A message as it goes on the wire: made once, however many clients get it. */
export function toFrame(message: LiveMessage): Buffer {
  const text = Buffer.from(JSON.stringify(message));
  return Buffer.concat(Sender.frame(text, { fin: true, opcode: TEXT_OPCODE, mask: false }));
}

/** One open app. Its state is kept on the socket, so that all clients share their listeners. */
export class Client extends WebSocket {
  connection?: Duplex;
  /** The board as this client has been told it. */
  board?: PriceBoard;
  /** The hash of the device token whose inbox it watches. */
  device?: string;
  answeredPing = true;
  framesSincePing = 0;

  /** Drops a client that has fallen behind. */
  sendFrame(frame: Buffer): void {
    if (this.readyState !== WebSocket.OPEN || !this.connection) return;
    if (this.connection.writableLength > MAX_UNSENT_BYTES) this.terminate();
    else this.connection.write(frame);
  }
}
