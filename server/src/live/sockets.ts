import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { deviceTokenSchema } from '@gold-shop/core/alarms/schemas';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import type { Services } from '../services';
import { Client, toFrame } from './client';
import { createInboxSignals } from './inboxSignals';
import { LIMITS } from './limits';
import { forEachInBatches } from './pacing';
import { startTicks } from './ticks';

const CLOSE_CODES = { goingAway: 1001, policy: 1008, tryLater: 1013 };
const clientMessageSchema = z.object({ deviceToken: deviceTokenSchema.shape.token.nullable() });

interface Sockets {
  accept(request: IncomingMessage, connection: Duplex, head: Buffer): void;
  close(): void;
}

/** The open apps: admits them, holds them to the limits and keeps them up to date. */
export function createSockets(services: Services): Sockets {
  const { board } = services;
  const clients = new Set<Client>();
  const inboxSignals = createInboxSignals(services);
  const stopTicks = startTicks(clients, services);
  const firstFrames = new WeakMap<PriceBoard, Buffer>();
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    WebSocket: Client,
    maxPayload: LIMITS.messageBytes,
    verifyClient: (_request, answer) => answer(clients.size < LIMITS.clients, 503),
  });

  function greet(client: Client, current: PriceBoard): void {
    const frame = firstFrames.get(current) ?? toFrame(current);
    firstFrames.set(current, frame);
    client.board = current;
    client.sendFrame(frame);
  }

  function countFrame(client: Client): void {
    if (++client.framesSincePing > LIMITS.framesPerPing) client.terminate();
  }

  function read(client: Client, data: RawData): void {
    countFrame(client);
    if (client.readyState !== client.OPEN) return;
    try {
      inboxSignals.watch(client, clientMessageSchema.parse(JSON.parse(String(data))).deviceToken);
    } catch {
      client.close(CLOSE_CODES.policy, 'Send only {"deviceToken": "…"}.');
    }
  }

  function notePong(client: Client): void {
    countFrame(client);
    client.answeredPing = true;
  }

  function forget(client: Client): void {
    clients.delete(client);
    inboxSignals.watch(client, null);
  }

  // ws closes the socket itself after an error.
  const handlers = { message: read, ping: countFrame, pong: notePong, close: forget, error: () => {} };
  const listeners = Object.entries(handlers).map(([event, handle]) => ({
    event,
    listener(this: WebSocket, data: RawData): void {
      handle(this as Client, data);
    },
  }));

  const pingOrDrop = (client: Client): void => {
    if (!client.answeredPing) return client.terminate();
    client.answeredPing = false;
    client.framesSincePing = 0;
    client.ping();
  };
  const pings = setInterval(() => void forEachInBatches(clients, pingOrDrop), LIMITS.pingMs).unref();

  return {
    accept: (request, connection, head) =>
      server.handleUpgrade(request, connection, head, (client) => {
        client.connection = connection;
        clients.add(client);
        for (const { event, listener } of listeners) client.on(event, listener);
        const current = board.peek();
        if (current) return greet(client, current);
        board.get().then(
          (loaded) => greet(client, loaded),
          () => client.close(CLOSE_CODES.tryLater),
        );
      }),
    close() {
      stopTicks();
      clearInterval(pings);
      server.close();
      for (const client of clients) {
        client.close(CLOSE_CODES.goingAway);
        client.terminate();
      }
    },
  };
}
