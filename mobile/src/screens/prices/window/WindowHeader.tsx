import type { Freshness } from '@gold-shop/core/prices/freshness';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServerClock } from '../../../api/serverClock';
import { STALE_ICONS, useStaleTitle } from '../../../components/notice/FreshnessBanner';
import { useWithZone } from '../../../components/notice/useAge';
import { useLastUpdate } from '../../../components/notice/useLastUpdate';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { useShopFacts } from '../../../store/priceHooks';
import { useBoardStatus } from '../useBoardState';
import { WindowText } from './WindowText';

/** `unit` is the size of the window's ordinary text. */
type Sized = { unit: number };

function Clock({ unit }: Sized): ReactElement {
  const { format } = useWords();
  const time = useServerClock((now) => format.time(now).slice(0, 5));
  const date = useWithZone(useServerClock((now) => format.date(now, 'long')));
  return (
    <Column accessible align="flex-end" style={{ maxWidth: '40%' }}>
      <WindowText variant="figure" size={2.4 * unit}>
        {time}
      </WindowText>
      <WindowText tone="secondary" align="right" size={unit}>
        {date}
      </WindowText>
    </Column>
  );
}

export function WindowHeader({ unit }: Sized): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  // Opened by its address it stands unattended, and offers no way into the rest of the app.
  const fromStaffHome = useNavigationState(({ routes }) => routes.at(-2)?.name === 'Staff');
  const { shopName, live, status } = useBoardStatus();
  const demo = useShopFacts()?.demo;
  return (
    <Row align="flex-start" style={{ gap: unit }}>
      {fromStaffHome && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column grow>
        <WindowText variant="title" role="heading" size={2.4 * unit} numberOfLines={2}>
          {shopName}
        </WindowText>
        <Row style={{ gap: unit / 3 }}>
          <Icon name="ellipse" size={0.7 * unit} tone={live ? 'up' : 'caution'} />
          <WindowText size={unit} style={{ flexShrink: 1 }}>
            {demo ? `${status} · ${t('common.demo')}` : status}
          </WindowText>
        </Row>
      </Column>
      <Clock unit={unit} />
    </Row>
  );
}

export function WindowWarning({
  unit,
  freshness,
}: Sized & { freshness: Exclude<Freshness, 'live'> }): ReactElement {
  const lastUpdate = useLastUpdate();
  return (
    <Row role="alert" justify="center" style={{ gap: unit }}>
      <Icon name={STALE_ICONS[freshness]} size={4.5 * unit} />
      <Column style={{ flexShrink: 1 }}>
        <WindowText variant="figure" size={3 * unit}>
          {useStaleTitle(freshness)}
        </WindowText>
        {lastUpdate && <WindowText size={1.2 * unit}>{lastUpdate}</WindowText>}
      </Column>
    </Row>
  );
}
