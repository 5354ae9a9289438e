import type { ErrorReply } from '@gold-shop/core/api/errors';
import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';
import { describeConcern } from '@gold-shop/core/prices/publishConcerns';
import type { PublishReply } from '@gold-shop/core/prices/publishSchemas';
import { StartupError } from '../startupError';
import { causeOf } from './problem';

/** One reading. The server alone judges its figures, so that staff see why it refused them. */
export interface Tick {
  readAt: number;
  references: Record<string, unknown>;
}

export type Delivery =
  { outcome: 'published'; silverRefused?: string } | { outcome: 'refused' | 'unreachable'; reason: string };

export type Publisher = (tick: Tick) => Promise<Delivery>;

const TIMEOUT_MS = 10_000;

export function createPublisher(publicUrl: string, publishKey: string): Publisher {
  let serverAheadMs: number | undefined;
  let lastStamp = 0;

  const call = async (path: string, init?: RequestInit): Promise<Response> => {
    const sentAt = Date.now();
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(new URL(path, publicUrl), { ...init, redirect: 'error', signal });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    // A proxy answers in the shop's place while it restarts.
    if (!serverTime || response.status >= 500 || response.status === 429) {
      await response.body?.cancel();
      throw new Error(`HTTP ${response.status}`);
    }
    serverAheadMs = Number(serverTime) - sentAt;
    return response;
  };

  /** When the tick was read, by the server's clock: however late it arrives, it keeps its true age. */
  const stampOf = async ({ readAt }: Tick): Promise<string> => {
    if (serverAheadMs === undefined) await (await call('/health')).arrayBuffer();
    lastStamp = Math.max(lastStamp, readAt + (serverAheadMs ?? 0));
    return new Date(lastStamp).toISOString();
  };

  const post = async (references: Tick['references']): Promise<Delivery> => {
    const response = await call('/staff/prices', {
      method: 'POST',
      headers: { authorization: `Bearer ${publishKey}`, 'content-type': 'application/json' },
      body: JSON.stringify({ references }),
    });
    if (response.status === 401) throw new StartupError(`PUBLISH_KEY is not the key of ${publicUrl}.`);
    if (response.ok) {
      const { silverRefused, rows } = (await response.json()) as PublishReply;
      return {
        outcome: 'published',
        silverRefused: silverRefused?.map((concern) => describeConcern(concern, rows)).join('; '),
      };
    }
    const { message, fields } = (await response.json()) as ErrorReply;
    if (!fields?.every(({ field }) => field === 'references.xagUsd') || references.xagUsd === undefined) {
      return { outcome: 'refused', reason: message };
    }
    const withoutSilver = await post({ ...references, xagUsd: undefined });
    return withoutSilver.outcome === 'published'
      ? { ...withoutSilver, silverRefused: message }
      : withoutSilver;
  };

  return async (tick) => {
    try {
      if (!('asOf' in tick.references)) tick.references.readAt ??= await stampOf(tick);
      return await post(tick.references);
    } catch (error) {
      if (error instanceof StartupError) throw error;
      return { outcome: 'unreachable', reason: causeOf(error) };
    }
  };
}
