import type { OrderTerms } from '@gold-shop/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { Section } from '../ui/Section';

const DOCUMENTS = [
  ['saleTerms', 'document-text-outline'],
  ['privacyNotice', 'shield-checkmark-outline'],
] as const;

/** Links to the legal texts that staff have entered; with `orderId`, as it was sold under them. */
export function LegalLinks({
  heading,
  texts,
  orderId,
}: {
  heading: string;
  texts: OrderTerms;
  orderId?: string;
}): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const entered = DOCUMENTS.filter(([kind]) => texts[kind]);
  if (entered.length === 0) return null;
  return (
    <Section eyebrow={heading}>
      <Ledger>
        {entered.map(([kind, icon]) => (
          <LinkRow
            key={kind}
            icon={icon}
            label={t(`orders.terms.${kind}`)}
            note={orderId && t('orders.terms.asSold')}
            onPress={() => navigation.navigate('LegalText', orderId ? { kind, orderId } : { kind })}
          />
        ))}
      </Ledger>
    </Section>
  );
}
