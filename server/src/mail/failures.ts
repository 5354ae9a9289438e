/** `address`: no retry can help. `letter`: this one failed for now. `server`: so would any other. */
type MailFailure = 'address' | 'letter' | 'server';

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// A permanent reply about the shop's own login, policy or quota: its operator can still put that right.
const NOT_THE_ADDRESS = /^530|\b5\.[3-7]\.\d|relay|authenticat/i;

export function mailFailureOf(error: unknown): MailFailure {
  const { code, command, response = '', responseCode = 0 } = error as SmtpError;
  if (command === 'RCPT TO' && responseCode >= 500 && !NOT_THE_ADDRESS.test(response)) return 'address';
  if (code === 'ECONNECTION') return 'server';
  return command && !['RCPT TO', 'DATA'].includes(command) ? 'server' : 'letter';
}
