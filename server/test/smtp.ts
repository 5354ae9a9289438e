import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A promise for `answer` to wait on, until the test opens it. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = () => resolve()));
  return { open, opened };
}

/** An SMTP listener whose `answer(address)` may wait, or return a reply such as `550 No such user`. */
export async function startScriptedSmtp(answer, options) {
  const tried = [];
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    async onRcptTo({ address }, _session, done) {
      tried.push(address);
      const reply = await answer(address);
      done(reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }));
    },
    onData: (stream, _session, done) =>
      simpleParser(stream).then((message) => {
        messages.push(message);
        done();
      }, done),
    ...options,
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  return { url: `smtp://127.0.0.1:${server.server.address().port}`, tried, messages };
}
