import type { OrderTerms } from '@gold-shop/core/api/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';

const DOCUMENTS = [
  ['saleTerms', 'document-text-outline'],
  ['privacyNotice', 'shield-checkmark-outline'],
] as const;

/** Links to those of the shop's legal texts that staff have entered. */
export function LegalLinks({ texts }: { texts: OrderTerms }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const entered = DOCUMENTS.filter(([kind]) => texts[kind]);
  if (entered.length === 0) return null;
  return (
    <Section eyebrow={t('checkout.legal.heading')}>
      <Ledger>
        {entered.map(([kind, icon]) => (
          <LinkRow
            key={kind}
            icon={icon}
            label={t(`orders.terms.${kind}`)}
            onPress={() => navigation.navigate('LegalText', { kind })}
          />
        ))}
      </Ledger>
    </Section>
  );
}
