import { setTimeout as sleep } from 'node:timers/promises';
import { DECIMAL_MARKS } from '@gold-shop/core/files/historyImport';
import { DELAYED_AFTER_MS } from '@gold-shop/core/prices/freshness';
import { parseFields } from '../feed/fields';
import { createPoller } from '../feed/poller';
import { FeedProblem } from '../feed/problem';
import { createPublisher, type Publisher } from '../feed/publisher';
import { readReferences, type SourceReading } from '../feed/reading';
import { relayTicks } from '../feed/relay';
import { createSource } from '../feed/source';
import { isLoopback } from '../settings';
import { StartupError } from '../startupError';

export interface FeedFlags {
  url?: string;
  every?: string;
  field?: string[];
  decimalMark?: string;
  dryRun?: boolean;
}

const EVERY_SECONDS = { usual: 10, min: 0.1, max: 3600 };

function required(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new StartupError(`${name} is not set.`);
  return value;
}

/** Over plain HTTP anyone on the way could read a key or change a price. */
function secureAddress(name: string, address: string): string {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol !== 'https:' && !(url?.protocol === 'http:' && isLoopback(url.hostname))) {
    throw new StartupError(`${name} must use https unless it is loopback.`);
  }
  if (url.username || url.password) throw new StartupError(`${name} must not hold a user or a password.`);
  return address;
}

function shopPublisher(): Publisher {
  return createPublisher(secureAddress('PUBLIC_URL', required('PUBLIC_URL')), required('PUBLISH_KEY'));
}

function sourceHeaders(): Headers {
  try {
    const headers = new Headers(
      JSON.parse(process.env.FEED_HEADERS?.trim() || '{}') as Record<string, string>,
    );
    if (!headers.has('accept')) headers.set('accept', 'application/json');
    return headers;
  } catch {
    throw new StartupError('FEED_HEADERS must be a JSON object, such as {"Authorization":"Bearer KEY"}.');
  }
}

function sourceReader(url: string, { field = [], decimalMark }: FeedFlags): () => Promise<SourceReading> {
  const source = createSource(secureAddress('--url', url), sourceHeaders());
  const fields = parseFields(field);
  const mark = DECIMAL_MARKS.find((known) => known === decimalMark);
  if (mark !== decimalMark) throw new StartupError('--decimal-mark must be comma or point.');
  return async () => readReferences(await source(), fields, mark, Date.now());
}

function intervalMsOf({ every }: FeedFlags): number {
  const { usual, min, max } = EVERY_SECONDS;
  const seconds = Number(every ?? usual);
  if (!(seconds >= min && seconds <= max))
    throw new StartupError(`--every must be ${min} to ${max} seconds.`);
  return seconds * 1000;
}

async function printOneReading(read: () => Promise<SourceReading>): Promise<void> {
  try {
    const { references, silverProblem } = await read();
    if (silverProblem) throw silverProblem;
    console.info(JSON.stringify(references));
  } catch (error) {
    throw error instanceof FeedProblem ? new StartupError(`Not read: ${error.message}.`) : error;
  }
}

async function followSource(url: string, flags: FeedFlags): Promise<void> {
  const read = sourceReader(url, flags);
  const intervalMs = intervalMsOf(flags);
  if (flags.dryRun) return printOneReading(read);

  const poll = createPoller(read, shopPublisher(), console);
  if (intervalMs >= DELAYED_AFTER_MS)
    console.warn('With this --every, prices will be delayed between readings.');
  for (;;) await Promise.all([poll(), sleep(intervalMs)]);
}

export async function feed(flags: FeedFlags): Promise<void> {
  if (flags.url !== undefined) return followSource(flags.url, flags);
  // Otherwise --dry-run would publish what it was meant only to show.
  if (Object.keys(flags).length > 0) throw new StartupError('--url is needed with the other options.');
  const { lines, published } = await relayTicks(process.stdin, shopPublisher(), console);
  if (lines > 0 && published === 0) process.exitCode = 1;
}
