import { QUOTE_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { Quote } from '@gold-shop/core/orders/schemas';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerClock } from '../../api/serverClock';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { announce } from '../../platform/feedback';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

const LIFETIME_S = QUOTE_LIFETIME_MS / 1000;

const secondsLeft = ({ expiresAt }: Quote, nowMs: number): number =>
  Math.min(LIFETIME_S, Math.max(0, Math.ceil((Date.parse(expiresAt) - nowMs) / 1000)));

export const hasExpired = (quote: Quote, nowMs: number): boolean => secondsLeft(quote, nowMs) === 0;

/** How long a total stays fixed, by the server's clock. */
export function Countdown({ quote }: { quote: Quote }): ReactElement {
  const { t } = useWords();
  const { sunken, link } = usePalette();
  const seconds = useServerClock((now) => secondsLeft(quote, now));
  const running = seconds > 0;

  useEffect(() => {
    if (!running) announce(t('checkout.lock.expired'));
  }, [running, t]);

  return (
    <Column gap="sm" role="timer" accessible>
      <Row>
        <Icon name={running ? 'lock-closed' : 'lock-open-outline'} size={16} tone="link" />
        <Txt variant="value" style={styles.claim}>
          {t(running ? 'checkout.lock.fixed' : 'checkout.lock.expired')}
        </Txt>
        {running && (
          <Txt variant="strong" tone="link" align="right" style={styles.seconds}>
            {t('checkout.lock.seconds', { seconds })}
          </Txt>
        )}
      </Row>
      <View style={[styles.bar, { backgroundColor: sunken }]}>
        <View style={[styles.bar, { backgroundColor: link, width: `${(100 * seconds) / LIFETIME_S}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  claim: { flex: 1 },
  seconds: { minWidth: 42 },
  bar: { height: 4, borderRadius: RADIUS.pill },
});
