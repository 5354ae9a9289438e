import { randomBytes } from 'node:crypto';
import Big from 'big.js';
import type { GatewaySettings } from '../../settings';
import type { Gateway } from '../gateway';
import { callBank, type ApiReply } from './api';
import { hashOf, isSigned, LIRA_CODE, PAYMENT_PATH, readForm } from './form';
import { refusedBy, toBankRecord, toPostedResult } from './replies';

const inLira = (amount: number): string => new Big(amount).toFixed(2);
const isApproved = (reply: ApiReply): boolean =>
  reply.Response === 'Approved' && reply.ProcReturnCode === '00';

/** NestPay's 3D_PAY_HOSTING: the card is typed on the bank's own page. */
export function createNestPay(settings: GatewaySettings): Gateway {
  return {
    acknowledgement: 'Approved',

    paymentForm({ orderId, amount, language, returnUrl, callbackUrl }) {
      const fields = {
        clientid: settings.clientId,
        storetype: '3D_PAY_HOSTING',
        hashAlgorithm: 'ver3',
        TranType: 'Auth',
        amount: inLira(amount),
        currency: LIRA_CODE,
        oid: orderId,
        okUrl: returnUrl,
        failUrl: returnUrl,
        callbackUrl,
        rnd: randomBytes(10).toString('hex'),
        lang: language,
        refreshtime: '10',
        encoding: 'UTF-8',
      };
      return {
        action: settings.url + PAYMENT_PATH,
        fields: { ...fields, hash: hashOf(fields, settings.storeKey) },
      };
    },

    readResult(body) {
      const fields = readForm(body);
      return isSigned(fields, fields.HASH, settings.storeKey) ? toPostedResult(fields) : undefined;
    },

    async lookUp(orderId) {
      return toBankRecord(orderId, await callBank(settings, orderId, { Extra: { ORDERSTATUS: 'QUERY' } }));
    },

    async reverse(orderId, { state, amount, settled }) {
      if (!settled) {
        const voided = await callBank(settings, orderId, { Type: 'Void' });
        if (isApproved(voided)) return;
        // A refund could pay out money that was never taken.
        if (state !== 'charged') throw refusedBy(voided);
      }
      const reply = await callBank(settings, orderId, {
        Type: 'Credit',
        Total: inLira(amount),
        Currency: LIRA_CODE,
      });
      if (!isApproved(reply)) throw refusedBy(reply);
    },
  };
}
