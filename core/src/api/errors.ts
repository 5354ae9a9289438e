import type { FieldProblem } from '../common/problems';
import type { FileRefusalDetails } from '../files/refusals';
import type { Concern } from '../prices/publishSchemas';

/** Every refusal, with its HTTP status. The app translates by code. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  code_invalid: 400,
  code_locked: 429,
  mail_unavailable: 503,
  record_changed: 409,
  outcome_unknown: 409,

  confirmation_needed: 409,
  edit_in_force: 409,
  row_fixed: 409,
  row_limit: 409,
  file_unreadable: 400,
  file_not_utf8: 400,
  column_unclear: 400,
  sheet_unclear: 400,
  dates_unclear: 400,
  numbers_unclear: 400,
  lines_invalid: 400,

  alarm_limit: 409,
  alarm_twin: 409,

  image_unreadable: 400,
  stock_held: 409,
  stock_code_taken: 409,

  address_limit: 409,
  prices_delayed: 409,
  payments_off: 409,
  sales_paused: 409,
  shop_closed: 409,
  under_buy_back: 409,
  price_moved: 409,
  daily_limit: 409,
  product_unavailable: 409,
  size_required: 400,
  size_unavailable: 409,
  out_of_stock: 409,
  quote_expired: 410,
  unpaid_order_limit: 429,
  earlier_order_paid: 409,
  bank_unavailable: 503,
  callback_invalid: 400,
  step_not_allowed: 409,
  review_needed: 409,
  refund_not_at_bank: 409,
  payment_unconfirmed: 409,
  charge_part_refunded: 409,
  charge_reversed: 409,
  terms_changed: 409,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** A request can also get no reply at all. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export interface ErrorDetails extends FileRefusalDetails {
  /** `invalid_input`: each refused field. */
  fields?: FieldProblem[];
  /** `confirmation_needed`: what looks wrong. */
  concerns?: Concern[];
  /** `record_changed`: the record as it now stands. */
  current?: unknown;
  /** `alarm_twin`: the alarm that exists. `earlier_order_paid`: that order. */
  existingId?: string;
  /** Order refusals: the index into the request's `lines`, the product's name and how many can be had. */
  line?: number;
  name?: string;
  available?: number;
  /** `stock_held`: the pending orders that hold the pieces. */
  orderNumbers?: number[];
  /** `daily_limit`: the limit, and what the customer has ordered in the last 24 hours. */
  limitTry?: number;
  orderedTry?: number;
  /** `code_invalid`: how many more tries this code allows. At 0, only a new code helps. */
  triesLeft?: number;
}

export interface ErrorReply extends ErrorDetails {
  code: ErrorCode;
  message: string;
}
