import { AxiosError, create, getAdapter } from 'axios';
import { httpClient } from '../src/api/httpClient';
import { phone } from './phone';
import { allowSockets } from './socket';

const host = create({ baseURL: process.env.SHOP_HOST_URL, proxy: false });
const send = getAdapter(httpClient.defaults.adapter);
let timePassing;
// A reply that came between the shop's jump in time and the phone's would move the app's clock twice.
const realAdapter = (config) => send(config).finally(() => timePassing);

const ask =
  (command) =>
  async (...args) => {
    const { data } = await host.post('/', { worker: process.env.JEST_WORKER_ID, command, args });
    if (data.error) throw new Error(data.error);
    return data.result;
  };

/** Calls the API beside the app. Each call resolves to the body, and throws on a refusal. */
function clientFor(baseURL, account) {
  const client = create({
    baseURL,
    proxy: false,
    headers: account && { authorization: `Bearer ${account.token}` },
  });
  const call = (method) => (url, data) =>
    client.request({ method, url, data }).then(
      (reply) => reply.data,
      (error) => Promise.reject(new Error(JSON.stringify(error.response?.data ?? error.message))),
    );
  return {
    ...account,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/**
 * A fresh real server with its SMTP listener and sandbox bank (`payments: false` for none), which the app then calls.
 * Its socket is reachable only with `live: true`; otherwise the test decides when the app learns of a change.
 */
export async function openShop({ live = false, ...settings } = {}) {
  allowSockets(live);
  const url = await ask('open')(settings);
  Object.assign(httpClient.defaults, { baseURL: url, proxy: false, adapter: realAdapter });
  const signedIn = async (email, role) => clientFor(url, { ...(await ask('signedIn')(email)), role });
  return {
    url,
    visitor: clientFor(url),
    staff: await signedIn('staff@example.test', 'staff'),
    customer: (email = 'customer@example.test') => signedIn(email, 'customer'),
    /** Without an argument, gram gold then sells at 2,969.31. */
    publish: ask('publish'),
    saveRow: ask('saveRow'),
    /** Time passes for the shop and the phone alike. */
    async pass(ms) {
      timePassing = ask('advance')(ms).then(() => (phone.elapsedMs += ms));
      await timePassing;
    },
    ...Object.fromEntries(
      ['setTime', 'runJobs', 'mailTo', 'codeFor', 'pay', 'reachBank', 'refundInPanel', 'ledger'].map(
        (name) => [name, ask(name)],
      ),
    ),
  };
}

/** Cuts the app's network, and only the app's. Returns the way to restore it. */
export function goOffline() {
  httpClient.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  const wereAllowed = allowSockets(false);
  return () => {
    httpClient.defaults.adapter = realAdapter;
    allowSockets(wereAllowed);
  };
}
