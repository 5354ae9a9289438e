import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { oneLine, runCommand, scratchFolder } from '../../test/process';
import { PUBLISH_KEY } from '../../test/shop';
import { feed } from '../commands/feed';
import { publishes } from '../db/schema/prices';
import { parseFields } from './fields';
import { createPoller } from './poller';
import { createPublisher } from './publisher';
import { readReferences } from './reading';
import { createSource } from './source';

const FIELDS = ['xauUsd=data.ONS.satis', 'usdTry=data.kurlar[kod=USD].satis', 'eurTry=data.kurlar[0].satis'];
const NOW = Date.parse('2026-10-07T12:00:00Z');

const replyOf = ({ gold = '2.600,00', ...others } = {}) => ({
  data: {
    ONS: { satis: gold },
    kurlar: [
      { kod: 'EUR', satis: 36.5 },
      { kod: 'USD', satis: '35.00' },
    ],
  },
  ...others,
});
const read = (reply, fields = [], mark) =>
  readReferences(reply, parseFields([...FIELDS, ...fields]), mark, NOW);
const json = (reply) => (response) => response.end(JSON.stringify(reply));

/** A price source on loopback. Set `answer` to change what it does. */
async function startSource() {
  const source = { answer: json(replyOf()), requests: [] };
  const server = createServer((request, response) => {
    source.requests.push(request.headers);
    source.answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(source, { url: `http://127.0.0.1:${server.address().port}/rates?key=secret` });
}

function pollerFor(shop, fetchReply, fields) {
  const lines = [];
  const log = { info: (line) => lines.push(line), warn: (line) => lines.push(line) };
  const poll = createPoller(
    async () => read(await fetchReply(), fields),
    createPublisher(shop.url, PUBLISH_KEY),
    log,
  );
  return async (times = 1) => {
    for (let done = 0; done < times; done++) await poll();
    return lines.splice(0);
  };
}

const runFeed = async (source, args, env) =>
  runCommand(['feed', '--url', source.url, ...FIELDS.flatMap((field) => ['--field', field]), ...args], {
    cwd: await scratchFolder(),
    env,
  });

test('a price is read as any source writes it', () => {
  const forms = [
    (value) => value,
    (value) => value.toFixed(2),
    (value) => value.toLocaleString('tr', { minimumFractionDigits: 2 }),
    (value) => `$${value.toLocaleString('en', { minimumFractionDigits: 4 })}`,
    (value) => ` ${value.toFixed(4).replace('.', ',')} TL`,
  ];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), fc.constantFrom(...forms), (cents, write) => {
      expect(read(replyOf({ gold: write(cents / 100) })).references).toEqual({
        xauUsd: cents / 100,
        usdTry: 35,
        eurTry: 36.5,
      });
    }),
    { seed: 15 },
  );
});

test('an ambiguous price is refused by name until the mark is given, and so is what is no price', () => {
  expect(() => read(replyOf({ gold: '6.624' }))).toThrow('xauUsd is "6.624", which is ambiguous');
  expect(read(replyOf({ gold: '6.624' }), [], 'comma').references.xauUsd).toBe(6624);
  expect(read(replyOf({ gold: '6.624' }), [], 'point').references.xauUsd).toBe(6.624);
  expect(read(replyOf({ gold: 6.624 })).references.xauUsd).toBe(6.624);
  for (const gold of [null, '', '-', 0, '-5', '%0,32', true, { alis: 1 }]) {
    expect(() => read(replyOf({ gold }))).toThrow(/^xauUsd is .*, which is not a price$/);
  }
});

test.each([
  '2026-10-07T11:05:00Z',
  '2026-10-07T07:05:00.000-04:00',
  '2026-10-07T14:05:00',
  '2026-10-07 14:05',
  '07.10.2026 14:05:00',
  '07-10-2026 14:05:00',
  '10/07/2026 2:05 PM',
  '7 Ekim 2026 14:05',
  'Wed, 07 Oct 2026 11:05:00 GMT',
  '2026-10-07 16:35:00 GMT+0530',
  1791371100,
  '1791371100000',
])("the source's time %j is five past two in Istanbul", (time) => {
  expect(read(replyOf({ time }), ['asOf=time']).references.asOf).toBe('2026-10-07T11:05:00.000Z');
});

test.each(['14:05:00', '2026-10-07', '31.02.2026 14:05', '07.10.2026 41:05', 20261007, null])(
  '%j is not taken for a time',
  (time) => {
    expect(() => read(replyOf({ time }), ['asOf=time'])).toThrow(/^asOf is /);
  },
);

test('each fault of the source is reported once and publishes nothing, and the feed carries on', async ({
  shop,
}) => {
  const source = await startSource();
  const poll = pollerFor(shop, createSource(source.url, new Headers()));
  const huge = gzipSync(JSON.stringify(replyOf({ padding: ' '.repeat(3_000_000) })));
  const faults = [
    [(response) => response.writeHead(429).end(), 'the source answered HTTP 429'],
    [
      (response) => response.writeHead(302, { location: '/other' }).end(),
      'the source answered HTTP 302, a redirect',
    ],
    [(response) => response.end('<!doctype html><p>Bakım'), 'the source sent an HTML'],
    [
      (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(huge),
      "the source's reply is over 2 MB",
    ],
    [(response) => response.end('{"data":'), "the source's reply is not JSON"],
    [(response) => response.destroy(), 'the source cannot be reached'],
    [json({ data: { ons: 1, gram: 2 } }), 'xauUsd is missing: data.ONS.satis finds no "ONS" among ons, gram'],
  ];
  for (const [answer, cause] of faults) {
    source.answer = answer;
    expect(await poll(3)).toEqual([expect.stringContaining(`not published: ${cause}`)]);
  }
  expect([source.requests.length, await shop.db.$count(publishes)]).toEqual([faults.length * 3, 0]);

  source.answer = (response) => response.end(`\ufeff${JSON.stringify(replyOf())}`);
  expect(await poll(2)).toEqual(['publishing again']);
  expect((await ok(shop.staff.get('/staff/prices'))).references.xauUsd.value).toBe(2600);

  source.answer = (response) => json(replyOf({ gold: 3000 + source.requests.length }))(response);
  expect(await poll(3)).toEqual([expect.stringContaining('not published: the shop refused it')]);
});

test('a source that stalls, before or during its reply, times out', async ({ shop }) => {
  const source = await startSource();
  const poll = pollerFor(shop, createSource(source.url, new Headers(), 50));
  source.answer = () => undefined;
  expect(await poll()).toEqual(['not published: the source timed out after 0.05 s']);
  source.answer = (response) => response.write('{');
  expect(await poll()).toEqual([]);
});

test('a source that asks for a pause is left alone', async ({ shop }) => {
  const source = await startSource();
  source.answer = (response) => response.writeHead(429, { 'retry-after': '600' }).end();
  expect(await pollerFor(shop, createSource(source.url, new Headers()))(3)).toHaveLength(1);
  expect(source.requests).toHaveLength(1);
});

test('unreadable silver never halts gold', async ({ shop }) => {
  const poll = pollerFor(shop, () => replyOf({ silver: '30.125' }), ['xagUsd=silver']);
  expect(await poll(2)).toEqual([expect.stringContaining('publishing without silver: xagUsd is "30.125"')]);
  expect(Object.keys((await ok(shop.staff.get('/staff/prices'))).references).sort()).toEqual([
    'eurTry',
    'usdTry',
    'xauUsd',
  ]);
});

test('a frozen source that gives no time does not look live', async ({ shop }) => {
  const poll = pollerFor(shop, replyOf);
  const updatedAt = async () => (await ok(shop.visitor.get('/prices'))).items[0].updatedAt;
  await poll();
  const first = await updatedAt();
  shop.clock.advance(180_000);
  await poll(2);
  expect(await updatedAt()).toBe(first);
});

test('the command follows a source, with its headers and its own time', async ({ shop }) => {
  const source = await startSource();
  const time = new Date(shop.clock.now() - 20_000).toISOString();
  source.answer = (response) => response.writeHead(401).end();
  const command = await runFeed(source, ['--every', '0.1', '--field', 'asOf=time', 'hasTry=has'], {
    PUBLIC_URL: shop.url,
    PUBLISH_KEY,
    FEED_HEADERS: '{"X-Api-Key": "secret"}',
  });
  await command.printed('HTTP 401');
  source.answer = json(replyOf({ time, has: '2.930,50' }));
  await command.printed('publishing again');

  expect((await ok(shop.staff.get('/staff/prices'))).references.hasTry).toMatchObject({
    value: 2930.5,
    asOf: time,
  });
  expect([source.requests[0]['x-api-key'], source.requests[0].authorization]).toEqual(['secret', undefined]);
  expect(command.output()).not.toContain('secret');
});

test('a dry run prints one reading or its fault, and needs no shop', async () => {
  const source = await startSource();
  const dryRun = async (args, env) => (await runFeed(source, ['--dry-run', ...args], env)).exited;
  expect(
    await Promise.all([
      dryRun([]),
      dryRun(['--field', 'xagUsd=silver']),
      dryRun([], { FEED_HEADERS: 'secret' }),
    ]),
  ).toEqual([
    { code: 0, output: '{"xauUsd":2600,"usdTry":35,"eurTry":36.5}\n' },
    oneLine('xagUsd is missing'),
    oneLine('FEED_HEADERS must be'),
  ]);
});

test.each([
  [{ url: undefined }, '--url is needed'],
  [{ url: 'ftp://127.0.0.1/rates' }, '--url must use https'],
  [{ url: 'http://user:secret@127.0.0.1/' }, '--url must not hold a user'],
  [{ field: FIELDS.slice(1) }, '--field xauUsd=PATH is needed'],
  [{ field: [...FIELDS, 'gold=x'] }, '--field gold=x must be NAME=PATH'],
  [{ field: [...FIELDS, FIELDS[0]] }, '--field xauUsd is given twice'],
  [{ every: '0' }, '--every must be'],
  [{ decimalMark: 'dot' }, '--decimal-mark must be'],
])('a wrong option stops it by name: %j', async (flags, message) => {
  const { url } = await startSource();
  await expect(feed({ url, field: FIELDS, dryRun: true, ...flags })).rejects.toThrow(message);
});
