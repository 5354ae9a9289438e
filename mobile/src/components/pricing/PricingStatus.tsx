import { DELAYED_AFTER_MS, isDelayed } from '@gold-shop/core/prices/freshness';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerClock } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { RADIUS, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import type { LivePricing } from './usePricing';

const FULL_SECONDS = DELAYED_AFTER_MS / 1000;
const HURRY_SECONDS = 30;

function secondsLeft(updatedAt: string | undefined, nowMs: number): number {
  if (!updatedAt || isDelayed(updatedAt, nowMs)) return 0;
  return FULL_SECONDS - Math.max(0, Math.floor((nowMs - Date.parse(updatedAt)) / 1000));
}

function LastPublish({ at, author }: NonNullable<Pricing['lastPublish']>): ReactElement {
  const { t, format } = useWords();
  const moment = useServerClock((now) => format.moment(at, now));
  const by = author === 'feed' ? t('publish.status.feed') : (author ?? t('publish.status.formerStaff'));
  return (
    <Txt variant="note" tone="secondary">
      {t('publish.status.lastPublish', { moment, by })}
    </Txt>
  );
}

/** For the band: the countdown to "delayed", which follows gram gold, and who published last. */
export function PricingStatus({ pricing, prices, children }: PropsWithChildren<LivePricing>): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  const updatedAt = prices.find(({ id }) => id === 'gram')?.updatedAt;
  const seconds = useServerClock((now) => (pricing.tickRefused ? 0 : secondsLeft(updatedAt, now)));
  const stoppedBy = pricing.tickRefused ? 'tickRefused' : updatedAt ? 'delayed' : 'unpublished';
  const hurry = seconds <= HURRY_SECONDS;

  return (
    <Column gap="sm">
      <Row wrap justify="space-between" align="flex-end">
        <Column accessible role="timer">
          <Txt variant="eyebrow" tone="secondary">
            {t(`publish.status.${seconds > 0 ? 'delayedIn' : 'checkoutOff'}`)}
          </Txt>
          {seconds > 0 ? (
            <Txt variant="figure" tone={hurry ? 'caution' : 'text'}>
              {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
            </Txt>
          ) : (
            <Txt variant="title" tone="caution" style={styles.stopped}>
              {t(`publish.status.${stoppedBy}`)}
            </Txt>
          )}
        </Column>
        {children}
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.rule }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * seconds) / FULL_SECONDS}%`,
              backgroundColor: palette[hurry ? 'caution' : 'up'],
            },
          ]}
        />
      </View>
      {pricing.overrides.gram?.ageing && (
        <Txt variant="label" tone="caution">
          {t('publish.status.gramAgeing')}
        </Txt>
      )}
      {pricing.lastPublish && <LastPublish {...pricing.lastPublish} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.pill },
  stopped: { lineHeight: TYPE.figure.lineHeight },
});
