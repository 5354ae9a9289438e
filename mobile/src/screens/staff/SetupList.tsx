import { SETUP_STEPS, type SetupStep } from '@gold-shop/core/shop/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { ServerStep } from './ServerSetupSheet';

interface SetupListProps {
  left: readonly SetupStep[];
  onExplain(step: ServerStep): void;
}

export function SetupList({ left, onExplain }: SetupListProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  if (left.length === 0) return null;
  const all = SETUP_STEPS.length;
  const actions: Record<SetupStep, () => void> = {
    details: () => navigation.navigate('ShopEdit'),
    terms: () => navigation.navigate('ShopEdit', { focus: 'saleTerms' }),
    prices: () => navigation.navigate('PricePublish'),
    feed: () => onExplain('feed'),
    bank: () => onExplain('bank'),
    product: () => navigation.navigate('ProductEdit'),
  };
  return (
    <Section
      eyebrow={t('shop.staff.setup.title')}
      aside={
        <Txt variant="note" tone="secondary">
          {t('shop.staff.setup.progress', { done: all - left.length, all })}
        </Txt>
      }
    >
      <Ledger>
        {left.map((step) => (
          <LinkRow
            key={step}
            icon="ellipse-outline"
            label={t(`shop.staff.setup.${step}.title`)}
            note={t(`shop.staff.setup.${step}.note`)}
            onPress={actions[step]}
          />
        ))}
      </Ledger>
    </Section>
  );
}
