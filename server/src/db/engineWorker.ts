// The embedded database's own thread. It answers wire protocol messages, and closes on `null`.
import { on } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { answer, openFolder } from './engine';

const port = parentPort as MessagePort;
const engine = await openFolder(workerData as string, (reason) => {
  port.postMessage(reason);
  process.exit(1);
});
for await (const [messages] of on(port, 'message') as AsyncIterable<[Uint8Array | null]>) {
  if (!messages) break;
  port.postMessage(await answer(engine, messages));
}
await engine.close();
process.exit(0);
