import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';
import type { GatewaySettings } from '../../settings';
import { BankError } from '../gateway';
import { API_PATH, readXml, writeXml } from './xml';

// Under the app's ten seconds, so that a request which waits for the bank still gets its answer.
const TIMEOUT_MS = 7000;

const text = z.string().default('');

const extraSchema = z.object({
  ERRORCODE: text,
  ORD_ID: text,
  TRANS_ID: text,
  PROC_RET_CD: text,
  MDSTATUS: text,
  ORIG_TRANS_AMT: text,
  CAPTURE_AMT: text,
  CHARGE_TYPE_CD: text,
  TRANS_STAT: text,
});

const replySchema = z.object({
  CC5Response: z.object({
    Response: z.string(),
    ProcReturnCode: text,
    Extra: z.preprocess((extra) => extra || {}, extraSchema).prefault({}),
  }),
});
export type ApiReply = z.infer<typeof replySchema>['CC5Response'];

// Every checkout makes this call, and fetch is heavier on both processor and memory.
function post(url: string, xml: string): Promise<http.IncomingMessage> {
  const headers = { 'content-type': 'text/xml; charset=UTF-8', 'user-agent': 'gold-shop' };
  return new Promise((resolve, reject) => {
    const request = (url.startsWith('https:') ? https : http).request(
      url,
      { method: 'POST', headers },
      resolve,
    );
    const timer = setTimeout(() => request.destroy(new BankError('timeout')), TIMEOUT_MS);
    request
      .on('error', reject)
      .on('close', () => clearTimeout(timer))
      .end(xml);
  });
}

/** One call to the bank's XML API. */
export async function callBank(
  settings: GatewaySettings,
  orderId: string,
  operation: object,
): Promise<ApiReply> {
  const { url, apiUser, apiPassword, clientId } = settings;
  const CC5Request = {
    Name: apiUser,
    Password: apiPassword,
    ClientId: clientId,
    OrderId: orderId,
    ...operation,
  };
  try {
    const response = await post(url + API_PATH, writeXml({ CC5Request }));
    const body = await readText(response);
    if (response.statusCode !== 200) throw new BankError(`HTTP ${response.statusCode}`);
    return replySchema.parse(readXml(body)).CC5Response;
  } catch (error) {
    if (error instanceof BankError) throw error;
    throw new BankError(
      error instanceof z.ZodError
        ? 'unreadable reply'
        : ((error as NodeJS.ErrnoException).code ?? 'no reply'),
    );
  }
}
