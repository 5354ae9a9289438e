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

function failureCode(error: unknown): string {
  if (error instanceof z.ZodError) return 'unreadable reply';
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  return name === 'TimeoutError' ? 'timeout' : (cause?.code ?? 'no reply');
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
    const response = await fetch(url + API_PATH, {
      method: 'POST',
      headers: { 'content-type': 'text/xml; charset=UTF-8', 'user-agent': 'gold-shop' },
      body: writeXml({ CC5Request }),
      // Following a redirect would send the API password to another address.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.status !== 200) throw new BankError(`HTTP ${response.status}`);
    return replySchema.parse(readXml(body)).CC5Response;
  } catch (error) {
    throw error instanceof BankError ? error : new BankError(failureCode(error));
  }
}
