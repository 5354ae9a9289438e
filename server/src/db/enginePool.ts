import { Duplex } from 'node:stream';
import type pg from 'pg';
import { createPool } from './pool';

type Exchange = (messages: Uint8Array) => Promise<Uint8Array>;

/** What pg needs of a socket. It corks a query's messages, so that they arrive here together. */
class EngineSocket extends Duplex {
  constructor(exchange: Exchange) {
    super({
      read() {},
      writev(chunks, done) {
        exchange(Buffer.concat(chunks.map(({ chunk }) => chunk as Buffer))).then((reply) => {
          done();
          this.push(reply);
        }, done);
      },
      final(done) {
        this.push(null);
        done();
      },
    });
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
}

/** The embedded database behind PostgreSQL's own driver. It has one connection, for which callers queue. */
export function enginePool(exchange: Exchange): pg.Pool {
  return createPool({
    stream: () => new EngineSocket(exchange),
    max: 1,
    idleTimeoutMillis: 0,
    // Left out, these would be read from PGUSER and the like.
    user: 'postgres',
    database: 'postgres',
    ssl: false,
  });
}
