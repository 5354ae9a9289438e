import { FeedProblem, type FeedLog } from './problem';
import type { Publisher } from './publisher';
import type { SourceReading } from './reading';

interface Outcome {
  published: boolean;
  problem?: FeedProblem;
}

/** The server's reasons quote prices and times, which differ with every tick of the same fault. */
const refusedFor = (reason: string): FeedProblem =>
  new FeedProblem(reason, reason.replace(/-?\d[\d.]*/g, ''));

async function pollOnce(read: () => Promise<SourceReading>, publish: Publisher): Promise<Outcome> {
  try {
    const { references, silverProblem } = await read();
    const delivery = await publish({ readAt: Date.now(), references });
    if (delivery.outcome === 'published') {
      return {
        published: true,
        problem: delivery.silverRefused ? refusedFor(delivery.silverRefused) : silverProblem,
      };
    }
    const problem =
      delivery.outcome === 'refused'
        ? refusedFor(`the shop refused it: ${delivery.reason}`)
        : new FeedProblem(`the shop is not answering (${delivery.reason})`, 'shop unreachable');
    return { published: false, problem };
  } catch (error) {
    if (!(error instanceof FeedProblem)) throw error;
    return { published: false, problem: error };
  }
}

/** Each call reads the source and publishes it. Only a change is logged: a fault once, and its end once. */
export function createPoller(
  read: () => Promise<SourceReading>,
  publish: Publisher,
  log: FeedLog,
): () => Promise<void> {
  let last: Outcome | undefined;
  return async () => {
    const outcome = await pollOnce(read, publish);
    const { published, problem } = outcome;
    if (last && last.problem?.kind === problem?.kind) return;
    if (problem) log.warn(`${published ? 'publishing without silver' : 'not published'}: ${problem.message}`);
    else log.info(last ? 'publishing again' : 'publishing');
    last = outcome;
  };
}
