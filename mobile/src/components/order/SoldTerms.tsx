import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactNode } from 'react';
import { ordersApi } from '../../api/orders';
import { useWords } from '../../i18n/useWords';
import { Loaded } from '../Loaded';
import { LegalLinks } from '../shop/LegalLinks';

/** Links to the texts that an order was sold under. */
export function SoldTerms({ order }: { order: Order }): ReactNode {
  const { t } = useWords();
  const terms = ordersApi.useOrderTermsQuery(order.id, { skip: !order.hasTerms });
  return (
    <Loaded query={terms} skeleton={null}>
      {(texts) => <LegalLinks heading={t('orders.terms.title')} texts={texts} orderId={order.id} />}
    </Loaded>
  );
}
