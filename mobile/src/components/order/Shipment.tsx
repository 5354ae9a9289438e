import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { ValueRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { Section } from '../ui/Section';
import { CopyRow } from './CopyRow';

/** The carrier and tracking number, once the order has them. */
export function Shipment({ order, aside }: { order: Order; aside?: ReactNode }): ReactNode {
  const { t } = useWords();
  if (!order.carrier || !order.trackingNo) return null;
  return (
    <Section eyebrow={t('orders.shipment')} aside={aside}>
      <Ledger>
        <ValueRow label={t('orders.carrier')} value={order.carrier} />
        <CopyRow label={t('orders.trackingNo')} value={order.trackingNo} />
      </Ledger>
    </Section>
  );
}
