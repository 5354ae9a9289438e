import type { Order } from '@gold-shop/core/orders/schemas';
import { useState, type ReactElement } from 'react';
import { ordersApi } from '../../api/orders';
import { useWords } from '../../i18n/useWords';
import { LegalLinks } from '../shop/LegalLinks';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { SaleCopySheet } from './SaleCopySheet';

/** Links to the texts that an order was sold under, and to the customer's copy. */
export function SoldTerms({ order }: { order: Order }): ReactElement {
  const { t } = useWords();
  const [reading, setReading] = useState(false);
  const terms = ordersApi.useOrderTermsQuery(order.id, { skip: !order.hasTerms && !reading });
  return (
    <>
      {terms.currentData && (
        <LegalLinks heading={t('orders.terms.title')} texts={terms.currentData} orderId={order.id} />
      )}
      <Ledger>
        <LinkRow
          icon="receipt-outline"
          label={t('orders.terms.copy')}
          note={t('orders.terms.copyNote')}
          onPress={() => setReading(true)}
        />
      </Ledger>
      {reading && <SaleCopySheet sale={order} terms={terms} onClose={() => setReading(false)} />}
    </>
  );
}
