import { expect, test } from 'vitest';
import { mailFailureOf } from './failures';

test.for([
  ['RCPT TO', '550 Domain example.test has exceeded the max emails per hour (200/200) allowed', 'limit'],
  ['RCPT TO', '550 5.4.5 Daily sending quota used up', 'limit'],
  ['RCPT TO', '450 4.7.1 Too many recipients from this client', 'limit'],
  ['MAIL FROM', '451 4.7.1 Ratelimit reached', 'limit'],
  ['DATA', '454 Throttled', 'limit'],
  ['CONN', '421 4.7.0 Busy', 'limit'],
  ['RCPT TO', '550 5.1.1 No such user', 'address'],
  ['RCPT TO', '550 <limited.relay@quota.example> is unknown', 'address'],
  ['RCPT TO', '552 5.2.2 Quota exceeded', 'address'],
  ['RCPT TO', '452 Mailbox full, try again later', 'email'],
  ['RCPT TO', '451 4.7.1 Greylisted, try again later', 'email'],
  ['RCPT TO', '550 Sender verify failed', 'email'],
  ['AUTH PLAIN', '535 5.7.8 Wrong password', 'server'],
])('%s answered with "%s" is a failure of the %s', ([command, response, failure]) => {
  expect(mailFailureOf({ command, response, responseCode: parseInt(response) })).toBe(failure);
});
