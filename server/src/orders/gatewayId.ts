import type { Settings } from '../settings';
import type { OrderRow } from './records';

/** What an order stores as its gateway. It holds no key, so changing a password leaves it the same. */
export function gatewayId({ gateway, demo }: Settings): string | undefined {
  if (!gateway) return undefined;
  // The demo's bank keeps its ledger across restarts, but not its address.
  return demo ? 'sandbox' : `nestpay ${gateway.url} ${gateway.clientId}`;
}

/**
 * An order with no stored gateway counts as the current one's. That cannot misdirect a refund:
 * one is sent only after the bank has shown a charge under the order's random id.
 */
export function usesCurrentGateway(order: Pick<OrderRow, 'gateway'>, settings: Settings): boolean {
  const current = gatewayId(settings);
  return current !== undefined && (order.gateway ?? current) === current;
}
