/**
 * `address`: no retry can help. `email`: this one failed for now. `server`: so would any other.
 * `limit`: the shop is sending faster than its mail server allows.
 */
type MailFailure = 'address' | 'email' | 'server' | 'limit';

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// A permanent reply about the shop's own login or policy: its operator can still put that right.
const NOT_THE_ADDRESS = /^530|\b5\.[3-7]\.\d|relay|authenticat|\bsender\b/i;
const SENDING_LIMIT =
  /^421|\brate\b|limit|quota|exceed|throttl|too (many|much|fast)|slow down|try again later/i;
// A full mailbox has a quota too, but it says nothing about other recipients.
const ONE_MAILBOX =
  /\b[45]\.(1\.1|2\.[12])\b|mailbox (is )?(full|quota)|(user|recipient) (is )?over quota|gr[ae]ylist/i;

export function mailFailureOf(error: unknown): MailFailure {
  const { code, command, response = '', responseCode = 0 } = error as SmtpError;
  // Servers quote the address, which may contain any of these words.
  const reason = response.replace(/\S+@\S+/g, '');
  if (SENDING_LIMIT.test(reason) && !ONE_MAILBOX.test(reason)) return 'limit';
  if (command === 'RCPT TO' && responseCode >= 500 && !NOT_THE_ADDRESS.test(reason)) return 'address';
  if (code === 'ECONNECTION') return 'server';
  return command && !['RCPT TO', 'DATA'].includes(command) ? 'server' : 'email';
}
