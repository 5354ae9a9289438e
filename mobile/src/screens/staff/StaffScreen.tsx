import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { PricingStatus } from '../../components/pricing/PricingStatus';
import { usePricing } from '../../components/pricing/usePricing';
import { Screen } from '../../components/Screen';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import { DemoFeedSwitch } from './DemoFeedSwitch';
import { PricingSummary } from './PricingSummary';

const TASKS = [
  ['PricePublish', 'megaphone-outline'],
  ['StaffOrders', 'receipt-outline'],
  ['StaffProducts', 'diamond-outline'],
  ['ShopEdit', 'storefront-outline'],
  ['HistoryImport', 'analytics-outline'],
] as const;

export function StaffScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = usePricing();
  const shop = useShopFacts();

  return (
    <Screen
      eyebrow={shop?.name}
      title={t('common.staff')}
      measure="wide"
      band={query.currentData && <PricingStatus {...query.currentData} />}
      onRefresh={query.refetch}
    >
      <FreshnessBanner />
      <TwoColumns
        first={
          <Section eyebrow={t('publish.home.tasks')}>
            <Ledger>
              {TASKS.map(([route, icon]) => (
                <LinkRow
                  key={route}
                  icon={icon}
                  label={t(`publish.home.${route}.title`)}
                  note={t(`publish.home.${route}.note`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Ledger>
          </Section>
        }
        second={
          <>
            <Section eyebrow={t('publish.home.glance')}>
              <Loaded query={query}>{(live) => <PricingSummary {...live} />}</Loaded>
            </Section>
            {shop?.demo && <DemoFeedSwitch />}
          </>
        }
      />
      <PriceNotice />
    </Screen>
  );
}
