import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { BankError } from '../gateway';
import { callBank } from './api';

async function callBankThat(answers) {
  const server = createServer((_request, response) => answers(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return callBank({ url, clientId: '1', storeKey: '', apiUser: 'user', apiPassword: '<&>' }, 'o1', {});
}

test('a laid-out reply keeps its codes as text', async () => {
  const xml = `<?xml version="1.0" encoding="ISO-8859-9"?>
    <CC5Response>\n  <Response>Approved</Response>\n  <ProcReturnCode>00</ProcReturnCode>\n  <Extra/>\n</CC5Response>`;
  expect(await callBankThat((response) => response.end(xml))).toMatchObject({
    ProcReturnCode: '00',
    Extra: { ORD_ID: '' },
  });
});

test.for([
  ['a maintenance page', (response) => response.end('<html><body>Bakımdayız</body></html>')],
  ['a redirect', (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
  ['silence', () => vi.advanceTimersByTime(7000)],
  ['half a reply', (response) => response.write('<CC5Response>', () => vi.advanceTimersByTime(7000))],
])('%s is no answer', async ([, answers]) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  // Fake timers do not reach AbortSignal.timeout.
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), ms);
    return controller.signal;
  });
  onTestFinished(() => timeout.mockRestore());
  await expect(callBankThat(answers)).rejects.toThrow(BankError);
});
