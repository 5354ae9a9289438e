import type { PeriodicTask } from './notifierTypes';

// Browsers run a hidden tab's timers about once a minute, and a closed tab's never.
const INTERVAL_MS = 60_000;

let task: (() => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function runWhileHidden(): void {
  // What a failed run leaves undone, the next one does.
  if (document.visibilityState === 'hidden') task?.().catch(() => {});
}

export const periodicTask: PeriodicTask = {
  define(work) {
    task = work;
  },
  async schedule() {
    timer ??= setInterval(runWhileHidden, INTERVAL_MS);
  },
  async cancel() {
    clearInterval(timer);
    timer = undefined;
  },
};
