import { roundTo } from '@gold-shop/core/common/decimal';
import type { Security } from '@gold-shop/core/orders/payment';
import type { EndReason } from '@gold-shop/core/orders/schemas';
import Big from 'big.js';
import { BankError, type BankRecord, type Charge, type PostedResult } from '../gateway';
import type { ApiReply } from './api';
import type { Fields } from './form';

function securityOf(mdStatus: string | undefined): Security | null {
  if (!mdStatus) return null;
  return mdStatus === '1' ? 'full' : 'partial';
}

function failureOf({ mdStatus, Response }: Fields): EndReason | null {
  if (mdStatus === '0') return 'authentication_failed';
  if (Response === 'Declined') return 'declined';
  return Response === 'Error' ? 'bank_error' : null;
}

export function toPostedResult(fields: Fields): PostedResult {
  const approved = fields.Response === 'Approved' && fields.ProcReturnCode === '00';
  return {
    orderId: fields.oid ?? '',
    amount: fields.amount ? Number(fields.amount) : null,
    security: approved && /^[1-4]$/.test(fields.mdStatus ?? '') ? securityOf(fields.mdStatus) : null,
    failure: approved ? null : failureOf(fields),
  };
}

export function refusedBy({ Response, ProcReturnCode, Extra }: ApiReply): BankError {
  return new BankError(`${Response} ${ProcReturnCode} ${Extra.ERRORCODE}`.trim().slice(0, 60));
}

function amountOf(extra: ApiReply['Extra']): number {
  const kurus = [extra.CAPTURE_AMT, extra.ORIG_TRANS_AMT].find((amount) => !/^0*$/.test(amount));
  if (!kurus || !/^\d+$/.test(kurus)) throw new BankError('unreadable amount');
  return roundTo(new Big(kurus).div(100), 2);
}

function toCharge(state: Charge['state'], extra: ApiReply['Extra']): Charge {
  return {
    state,
    reference: extra.TRANS_ID,
    amount: amountOf(extra),
    security: securityOf(extra.MDSTATUS),
    settled: extra.TRANS_STAT === 'S',
  };
}

const FAILED_REFUND_STATES = ['D', 'V', 'ERR', 'CNCL'];

/** A reply that fits no known shape is an error or `unknown`, so that it never reads as "no charge". */
export function toBankRecord(orderId: string, reply: ApiReply): BankRecord {
  const { Response, ProcReturnCode, Extra: extra } = reply;
  const { CHARGE_TYPE_CD: type, TRANS_STAT: state } = extra;
  if (!state && Response === 'Declined' && ProcReturnCode === '99') return { state: 'none' };
  if (!state) throw refusedBy(reply);
  if (extra.ORD_ID !== orderId) throw new BankError('reply for another order');

  const completed = (state === 'C' || state === 'S') && extra.PROC_RET_CD === '00';
  if (type === 'C') {
    if (completed) return { state: 'reversed', refunded: amountOf(extra) };
    // The refund did not go through, so the card is still charged.
    if (FAILED_REFUND_STATES.includes(state)) return { ...toCharge('charged', extra), settled: true };
  } else {
    if (completed && type === 'S') return toCharge('charged', extra);
    if (state === 'A') return toCharge('authorised', extra);
    if (state === 'R') return toCharge('interrupted', extra);
    if (state === 'V' || state === 'CNCL') return { state: 'reversed' };
    if (state === 'ERR') return { state: 'declined', reason: 'bank_error' };
    if (state === 'PN') return { state: 'none' };
    if (state === 'D') {
      return { state: 'declined', reason: extra.MDSTATUS === '0' ? 'authentication_failed' : 'declined' };
    }
  }
  const code = `TRANS_STAT=${state} CHARGE_TYPE_CD=${type} PROC_RET_CD=${extra.PROC_RET_CD}`;
  return { state: 'unknown', code: code.slice(0, 100) };
}
