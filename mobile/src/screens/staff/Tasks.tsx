import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';

const TASKS = [
  ['StaffOrders', 'receipt-outline'],
  ['PricePublish', 'megaphone-outline'],
  ['BoardRows', 'list-outline'],
  ['StaffProducts', 'diamond-outline'],
  ['ShopEdit', 'storefront-outline'],
  ['ShopWindow', 'tv-outline'],
  ['HistoryImport', 'analytics-outline'],
] as const;

export function Tasks(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Section eyebrow={t('shop.staff.tasks.title')}>
      <Ledger>
        {TASKS.map(([route, icon]) => (
          <LinkRow
            key={route}
            icon={icon}
            label={t(`shop.staff.tasks.${route}.title`)}
            note={t(`shop.staff.tasks.${route}.note`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Ledger>
    </Section>
  );
}
