let latest: Promise<unknown> = Promise.resolve();
let controller = new AbortController();

/** The open app and the background task share one token and one inbox, so they use them one at a time. */
export function withInboxLock<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const { signal } = controller;
  const result = latest.then(() => work(signal));
  latest = result.catch(() => {});
  return result;
}

/** Aborts the signal of the work under way and of all that waits. */
export function abortInboxWork(): void {
  controller.abort();
  controller = new AbortController();
}
