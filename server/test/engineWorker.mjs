// Starts the database's thread from its TypeScript source.
import { register } from 'tsx/esm/api';

register();
await import('../src/db/engineWorker.ts');
