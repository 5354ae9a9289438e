import { Worker } from 'node:worker_threads';
import type pg from 'pg';
import { ENGINE_WORKER } from '../paths';
import { StartupError } from '../startupError';
import { enginePool } from './enginePool';

interface EngineThread {
  pool: pg.Pool;
  /** Resolves if the database stops by itself, as it does on a full disk. */
  failed: Promise<StartupError>;
  close(): Promise<void>;
}

/** Opens a database folder in a thread of its own, so that no query holds up a reply that does not need it. */
export async function startEngine(folder: string): Promise<EngineThread> {
  const worker = new Worker(ENGINE_WORKER, {
    workerData: folder,
    // Its data is in WebAssembly memory, so it needs little heap.
    resourceLimits: { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 256 },
  });
  const waiting: { resolve(reply: Uint8Array): void; reject(error: Error): void }[] = [];
  let reason = '';
  let stopped: StartupError | undefined;

  worker.on('message', (message: Uint8Array | string) => {
    if (typeof message === 'string') reason = message;
    else waiting.shift()?.resolve(message);
  });
  worker.on('error', (error) => (reason ||= error.message));
  const exited = new Promise<StartupError>((resolve) =>
    worker.once('exit', () => {
      stopped = new StartupError(
        `The database in ${folder} stopped: ${reason || 'it cannot use its files'}.`,
      );
      resolve(stopped);
      for (const { reject } of waiting.splice(0)) reject(stopped);
    }),
  );

  const pool = enginePool(
    (messages) =>
      new Promise((resolve, reject) => {
        if (stopped) return reject(stopped);
        waiting.push({ resolve, reject });
        worker.postMessage(messages);
      }),
  );
  await pool.query('select 1');

  return {
    pool,
    failed: new Promise((resolve) => void exited.then((error) => pool.ending || resolve(error))),
    async close() {
      await pool.end();
      worker.postMessage(null);
      await exited;
    },
  };
}
