import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { announce } from '../../platform/feedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useFreshness, usePrice } from '../../store/priceHooks';
import { refreshPrices } from '../../store/prices';
import { useOpeningText } from '../shop/useOpeningText';
import { Button } from '../ui/Button';
import { Banner } from '../ui/Marks';
import { Txt } from '../ui/Txt';
import { useAge } from './useAge';
import { useLastUpdate } from './useLastUpdate';

export const STALE_ICONS = {
  delayed: 'time-outline',
  offline: 'cloud-offline-outline',
  unpublished: 'hourglass-outline',
} as const;

function NextOpening(): ReactNode {
  const { t } = useWords();
  const opening = useOpeningText();
  return opening && !opening.open && <Txt>{t('notice.shopClosed', { next: opening.next })}</Txt>;
}

function RetryButton(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const retry = (): void => {
    setBusy(true);
    void dispatch(refreshPrices()).finally(() => setBusy(false));
  };
  return <Button kind="link" icon="refresh" label={t('common.retry')} busy={busy} onPress={retry} />;
}

export function useStaleTitle(freshness: keyof typeof STALE_ICONS): string {
  const { t } = useWords();
  const { late } = useAge(usePrice('gram')?.updatedAt);
  return t(`notice.${freshness === 'offline' && late ? 'offlineAndDelayed' : freshness}`);
}

function StaleBanner({ freshness }: { freshness: keyof typeof STALE_ICONS }): ReactElement {
  const { t } = useWords();
  const lastUpdate = useLastUpdate();
  const isFocused = useIsFocused();
  const title = useStaleTitle(freshness);
  useEffect(() => {
    if (isFocused) announce(title);
  }, [isFocused, title]);

  const withoutPrices = t(freshness === 'offline' ? 'errors.offline' : 'notice.comingSoon');
  return (
    <Banner mood="caution" icon={STALE_ICONS[freshness]} title={title} message={lastUpdate ?? withoutPrices}>
      {freshness === 'delayed' && <NextOpening />}
      {freshness === 'offline' && <RetryButton />}
    </Banner>
  );
}

/** Says when prices are delayed, offline or not published. It goes above every indicative price. */
export function FreshnessBanner(): ReactNode {
  const freshness = useFreshness();
  const awaitingFirstReply = useAppSelector((state) => state.prices.connection === 'unknown');
  if (freshness === 'live' || (freshness === 'unpublished' && awaitingFirstReply)) return null;
  return <StaleBanner freshness={freshness} />;
}
