import type { Order } from '@gold-shop/core/api/orders';
import type { ReactNode } from 'react';
import { ordersApi } from '../../api/orders';
import { Loaded } from '../Loaded';
import { LegalLinks } from './LegalLinks';

/** Links to the texts that an order was sold under. */
export function SoldTerms({ order }: { order: Order }): ReactNode {
  const terms = ordersApi.useOrderTermsQuery(order.id, { skip: !order.hasTerms });
  return (
    <Loaded query={terms} skeleton={null}>
      {(texts) => <LegalLinks texts={texts} orderId={order.id} />}
    </Loaded>
  );
}
