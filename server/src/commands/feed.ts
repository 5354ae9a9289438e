import { createPublisher } from '../feed/publisher';
import { relayTicks } from '../feed/relay';
import { isLoopback } from '../settings';
import { StartupError } from '../startupError';

function required(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new StartupError(`${name} is not set.`);
  return value;
}

/** The key travels with every tick, so plain HTTP is for loopback only. */
function isSafeForKey(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}

export async function feed(): Promise<void> {
  const publicUrl = required('PUBLIC_URL');
  if (!isSafeForKey(publicUrl)) throw new StartupError('PUBLIC_URL must use https unless it is loopback.');
  const publish = createPublisher(publicUrl, required('PUBLISH_KEY'));
  const { lines, published } = await relayTicks(process.stdin, publish, console);
  if (lines > 0 && published === 0) process.exitCode = 1;
}
