import type { Database } from '../db/database';

// Every acknowledged write is committed and every job resumes after a restart, so giving up loses nothing.
const LONGEST_CLOSE_MS = 30_000;

function giveUp(): void {
  console.error('Stopped without waiting any longer for the database, the bank or the mail server.');
  process.exit(1);
}

/** Runs `close` on Ctrl-C or SIGTERM, then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing = false;
  const stop = (): void => {
    // Under npm or npx one Ctrl-C arrives twice: from the terminal, and passed on.
    if (closing) return;
    closing = true;
    setTimeout(giveUp, LONGEST_CLOSE_MS);
    void close().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** Says why the database stopped, and exits so that the service manager starts the shop again. */
export function exitWhenFailed({ failed }: Pick<Database, 'failed'>): void {
  void failed?.then(({ message }) => {
    console.error(message);
    process.exit(1);
  });
}
