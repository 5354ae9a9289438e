import type { Language } from '@gold-shop/core/common/language';
import type { Security } from '@gold-shop/core/orders/payment';
import type { EndReason } from '@gold-shop/core/orders/schemas';

export interface PaymentRequest {
  orderId: string;
  /** Lira, like every amount here. */
  amount: number;
  language: Language;
  returnUrl: string;
  callbackUrl: string;
}

export interface SignedForm {
  action: string;
  fields: Record<string, string>;
}

/** What a browser or the bank posted, with a good signature. It triggers a status query and proves nothing. */
export interface PostedResult {
  orderId: string;
  amount: number | null;
  /** Set on a success. */
  security: Security | null;
  /** Set on a final failure. */
  failure: EndReason | null;
}

/** Money taken from the card. `authorised` is only blocked on it; `interrupted` broke off, and the bank asks for a void. */
export interface Charge {
  state: 'charged' | 'authorised' | 'interrupted';
  reference: string;
  amount: number;
  security: Security | null;
  /** Past the bank's day-end, so it can be refunded but not voided. */
  settled: boolean;
}

/**
 * The bank's answer to a status query. `none` covers both an unknown order and one still under way.
 * A void is always whole; `refunded` is the amount of a refund, which may not be.
 * `unknown` is a state that the protocol's known facts do not explain, with the bank's code for it.
 */
export type BankRecord =
  | Charge
  | { state: 'declined'; reason: EndReason }
  | { state: 'none' }
  | { state: 'reversed'; refunded?: number }
  | { state: 'unknown'; code: string };

/** The bank gave no usable answer, so what happened there is unknown. `code` is safe to log. */
export class BankError extends Error {
  constructor(readonly code: string) {
    super(`The bank gave no usable answer: ${code}`);
  }
}

export interface Gateway {
  paymentForm(request: PaymentRequest): SignedForm;
  /** Undefined unless the form body is signed with the shop's key. */
  readResult(body: Buffer): PostedResult | undefined;
  /** What the bank expects in reply to a callback. */
  readonly acknowledgement: string;
  /** Throws BankError. */
  lookUp(orderId: string): Promise<BankRecord>;
  /** Voids or refunds a whole charge. After a BankError it may still have happened: look up before retrying. */
  reverse(orderId: string, charge: Charge): Promise<void>;
}
