import type { Order } from '@gold-shop/core/api/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ordersApi } from '../../api/orders';
import { useWords } from '../../i18n/useWords';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { Section } from '../ui/Section';

const KINDS = ['saleTerms', 'privacyNotice'] as const;

/** Links to the texts that an order was sold under. */
export function SoldTerms({ order }: { order: Order }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { currentData: terms } = ordersApi.useOrderTermsQuery(order.id, { skip: !order.hasTerms });
  if (!order.hasTerms) return null;
  return (
    <Section eyebrow={t('orders.terms.title')}>
      <Ledger>
        {KINDS.filter((kind) => terms?.[kind] !== '').map((kind) => (
          <LinkRow
            key={kind}
            icon="document-text-outline"
            label={t(`orders.terms.${kind}`)}
            note={t('orders.terms.asSold')}
            onPress={() => navigation.navigate('LegalText', { kind, orderId: order.id })}
          />
        ))}
      </Ledger>
    </Section>
  );
}
