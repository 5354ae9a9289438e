import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { shopInfoApi } from '../../api/shopInfo';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { PricingStatus } from '../../components/pricing/PricingStatus';
import { usePricing } from '../../components/pricing/usePricing';
import { Screen } from '../../components/Screen';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import { Attention } from './Attention';
import { DemoFeedSwitch } from './DemoFeedSwitch';
import { PricingSummary } from './PricingSummary';
import { SalesBand } from './SalesBand';
import { ServerSetupSheet, type ServerStep } from './ServerSetupSheet';
import { SetupList } from './SetupList';
import { StopBanner } from './StopBanner';
import { Tasks } from './Tasks';
import { useStaffStops } from './useStaffStops';

const REFRESH_MS = 15_000;

export function StaffScreen(): ReactElement {
  const { t } = useWords();
  const shop = useShopFacts();
  const pricing = usePricing();
  const {
    data: overview,
    error,
    refetch,
  } = shopInfoApi.useOverviewQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const stops = useStaffStops(overview?.bankDown);
  const [explained, explain] = useState<ServerStep>();

  const setupLeft = overview?.setupLeft ?? [];
  const setup = <SetupList left={setupLeft} onExplain={explain} />;
  // A shop may do without a feed or a bank for good, so those alone do not head the screen.
  const isNewShop = setupLeft.some((step) => step !== 'feed' && step !== 'bank');

  return (
    <Screen
      eyebrow={shop?.name}
      title={t('common.staff')}
      measure="wide"
      band={stops && <SalesBand stops={stops} />}
      onRefresh={() => Promise.all([pricing.refetch(), refetch()])}
    >
      {!stops && <FreshnessBanner />}
      {stops?.map((stop) => (
        <StopBanner key={stop} stop={stop} feedSilent={overview?.feed === 'silent'} onExplain={explain} />
      ))}
      {stops && <FailureBanner error={error} onRetry={refetch} />}
      <TwoColumns
        first={
          <>
            {overview && <Attention {...overview} />}
            {isNewShop && setup}
            <Tasks />
          </>
        }
        second={
          <>
            <Section eyebrow={t('shop.staff.prices.title')}>
              <Loaded query={pricing}>
                {(live) => (
                  <>
                    <Panel>
                      <PricingStatus {...live} />
                    </Panel>
                    <PricingSummary {...live} />
                  </>
                )}
              </Loaded>
            </Section>
            {!isNewShop && setup}
            {shop?.demo && <DemoFeedSwitch />}
          </>
        }
      />
      <PriceNotice />
      {explained && <ServerSetupSheet step={explained} onClose={() => explain(undefined)} />}
    </Screen>
  );
}
