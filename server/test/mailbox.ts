import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. `refusing` makes it answer like a mail server in trouble. */
export async function startMailbox(port = 0) {
  const mailbox = { messages: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom: (_address, _session, done) =>
      done(mailbox.refusing ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined),
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject, text, html }) => {
        for (const { address } of session.envelope.rcptTo)
          mailbox.messages.push({ to: address, subject, text, html });
        done();
      }, done);
    },
  });
  // A server under test may be killed in mid-conversation.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const to = (address) => mailbox.messages.filter((message) => message.to === address);
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to,
    codeFor: (address) =>
      to(address)
        .map(({ subject }) => /\b\d{6}\b/.exec(subject)?.[0])
        .findLast(Boolean),
    close: () => new Promise((closed) => server.close(closed)),
  });
}
