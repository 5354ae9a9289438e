import { causeOf, FeedProblem } from './problem';

/** Fetches the source's JSON, or throws a FeedProblem. */
type Source = () => Promise<unknown>;

const TIMEOUT_MS = 10_000;
const MAX_REPLY_MB = 2;
const MAX_PAUSE_MS = 15 * 60_000;

/** Retry-After is a number of seconds or a date. */
function pauseAskedBy({ headers }: Response): number {
  const wanted = headers.get('retry-after') ?? '';
  const pauseMs = /^\d+$/.test(wanted) ? Number(wanted) * 1000 : Date.parse(wanted) - Date.now();
  return Math.min(pauseMs || 0, MAX_PAUSE_MS);
}

function adviceOn(status: number): string {
  if (status === 429) return 'too many requests. Raise --every';
  if (status === 401 || status === 403) return 'not allowed. Check its key, in --url or FEED_HEADERS';
  // Not followed, since the headers may hold a key that is meant for this address alone.
  if (status < 400) return 'a redirect. Give the final address as --url';
  return 'an error';
}

async function textOf({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_MB * 1024 * 1024)
      throw new FeedProblem(`the source's reply is over ${MAX_REPLY_MB} MB`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function parseReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FeedProblem(
      /^\s*</.test(text) ? 'the source sent an HTML or XML page, not JSON' : "the source's reply is not JSON",
    );
  }
}

/** No message names the address or a header, since either may hold a key. */
export function createSource(url: string, headers: Headers, timeoutMs = TIMEOUT_MS): Source {
  let pause: { until: number; problem: FeedProblem } | undefined;

  const read = async (signal: AbortSignal): Promise<unknown> => {
    const response = await fetch(url, { headers, redirect: 'manual', signal });
    if (response.ok) return parseReply(await textOf(response));
    await response.body?.cancel();
    const problem = new FeedProblem(
      `the source answered HTTP ${response.status}, ${adviceOn(response.status)}`,
    );
    pause = { until: performance.now() + pauseAskedBy(response), problem };
    throw problem;
  };

  return async () => {
    if (pause && performance.now() < pause.until) throw pause.problem;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await read(signal);
    } catch (error) {
      if (error instanceof FeedProblem) throw error;
      if (signal.aborted) throw new FeedProblem(`the source timed out after ${timeoutMs / 1000} s`);
      throw new FeedProblem(`the source cannot be reached (${causeOf(error)})`, 'source unreachable');
    }
  };
}
