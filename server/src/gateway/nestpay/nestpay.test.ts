import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BankError } from '../gateway';
import { writeForm } from '../sandbox/callbacks';
import { hashOf, readForm } from './form';
import { createNestPay } from './nestpay';
import { toBankRecord } from './replies';

const sha512 = (text) => createHash('sha512').update(text, 'utf8').digest('base64');
const gateway = createNestPay({
  url: 'https://bank.example',
  clientId: '7',
  storeKey: 'key',
  apiUser: '',
  apiPassword: '',
});

test('the hash sorts names without case, escapes, keeps empty values and never trims', () => {
  const fields = {
    b: 'x|y',
    IP: 'ş ',
    A: '',
    j: 'c:\\',
    HASH: '-',
    encoding: '-',
    countdown: '-',
    nationalIdNo: '-',
  };
  expect(hashOf(fields, 'k|\\')).toBe(sha512('|x\\|y|ş |c:\\\\|k\\|\\\\'));
});

test('the payment form is complete and signed', () => {
  const urls = { returnUrl: 'https://shop.example/r', callbackUrl: 'https://shop.example/c' };
  const { action, fields } = gateway.paymentForm({ orderId: 'o1', amount: 1234.5, language: 'en', ...urls });
  const signed = `1234.50|${urls.callbackUrl}|7|949|${urls.returnUrl}|ver3|en|o1|${urls.returnUrl}|10|${fields.rnd}|3D_PAY_HOSTING|Auth|key`;
  expect([action, fields.hash]).toEqual(['https://bank.example/fim/est3Dgate', sha512(signed)]);
});

test('Turkish letters in ISO-8859-9 are decoded before the hash is checked', () => {
  const hash = encodeURIComponent(sha512('İşlem ağı|o1|Declined|key'));
  const body = `ErrMsg=%DD%FElem+a%F0%FD&oid=o1&Response=Declined&HASH=${hash}`;
  expect(gateway.readResult(Buffer.from(`${body}&encoding=ISO-8859-9`))).toMatchObject({
    orderId: 'o1',
    failure: 'declined',
  });
  expect(gateway.readResult(Buffer.from(body))).toBeUndefined();
});

test('any value survives a posted form, and any change to one breaks the hash', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'|\\%u0+&= ') }));
  fc.assert(
    fc.property(text, text, text, text, (a, b, c, d) => {
      expect(readForm(Buffer.from(writeForm({ a, b })))).toEqual({ a, b });
      expect(hashOf({ a, b }, 'key') === hashOf({ a: c, b: d }, 'key')).toBe(a === c && b === d);
    }),
    { seed: 7, numRuns: 300 },
  );
});

const SALE = { ORD_ID: 'o1', TRANS_ID: 't1', PROC_RET_CD: '00', MDSTATUS: '1', ERRORCODE: '' };
const statusOf = (extra) =>
  toBankRecord('o1', {
    Response: 'Approved',
    ProcReturnCode: '00',
    Extra: {
      ...SALE,
      ORIG_TRANS_AMT: '123450',
      CAPTURE_AMT: '123450',
      CHARGE_TYPE_CD: 'S',
      TRANS_STAT: 'C',
      ...extra,
    },
  });

test.for([
  [{}, { state: 'charged', amount: 1234.5, security: 'full', settled: false }],
  [
    { TRANS_STAT: 'S', MDSTATUS: '' },
    { state: 'charged', security: null, settled: true },
  ],
  [{ CAPTURE_AMT: '100' }, { state: 'charged', amount: 1 }],
  [
    { TRANS_STAT: 'A', CAPTURE_AMT: '' },
    { state: 'authorised', amount: 1234.5 },
  ],
  [{ TRANS_STAT: 'PN' }, { state: 'none' }],
  [{ TRANS_STAT: 'D', PROC_RET_CD: '51' }, { state: 'declined' }],
  [{ TRANS_STAT: 'V' }, { state: 'reversed' }],
  [{ TRANS_STAT: 'CNCL' }, { state: 'reversed' }],
  [{ TRANS_STAT: 'ERR' }, { state: 'declined', reason: 'bank_error' }],
  [{ TRANS_STAT: 'R' }, { state: 'interrupted', reference: 't1' }],
  [{ TRANS_STAT: 'X' }, { state: 'unknown', code: 'TRANS_STAT=X CHARGE_TYPE_CD=S PROC_RET_CD=00' }],
  [{ PROC_RET_CD: '05' }, { state: 'unknown' }],
  [
    { CHARGE_TYPE_CD: 'C', TRANS_STAT: 'ERR' },
    { state: 'charged', settled: true },
  ],
  [{ CHARGE_TYPE_CD: 'C' }, { state: 'reversed' }],
  [
    { CHARGE_TYPE_CD: 'C', TRANS_STAT: 'D' },
    { state: 'charged', settled: true },
  ],
])('a status of %o reads as %o', ([extra, record]) => {
  expect(statusOf(extra)).toMatchObject(record);
});

test.for([{ ORD_ID: 'o2' }, { TRANS_STAT: '' }, { CAPTURE_AMT: '1234.50' }])(
  'a status of %o is neither paid nor unpaid',
  (extra) => {
    expect(() => statusOf(extra)).toThrow(BankError);
  },
);
