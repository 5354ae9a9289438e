import type { Alarm } from '@gold-shop/core/alarms/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../components/Loaded';
import { Icon } from '../../components/ui/Icon';
import { Toggle } from '../../components/ui/LedgerRows';
import { Tag } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRowNames } from '../../store/priceHooks';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useWatchedPrice } from './useWatchedPrice';
import { priceNowText, standingText, watchedText } from './wording';

interface AlarmCardProps {
  alarm: Alarm;
  /** Why its switch moved back. */
  error: unknown;
  onOpen(): void;
  onSwitch(active: boolean): void;
}

export function AlarmCard({ alarm, error, onOpen, onSwitch }: AlarmCardProps): ReactElement {
  const words = useWords();
  const nameOf = useRowNames();
  const { t, format } = words;
  const price = useWatchedPrice(alarm);
  const { active, direction, lastFiredAt, lastFiredPrice } = alarm;
  const money = (value: number): string => format.price(value, alarm.itemId, alarm.currency);
  const watched = watchedText(words, alarm, nameOf(alarm.itemId));
  const threshold = t(`alarms.threshold.${direction}`, { target: money(alarm.target) });
  const way = direction === 'above' ? 'up' : 'down';

  return (
    <Panel flush style={styles.card}>
      <Touch onPress={onOpen} style={styles.summary}>
        <Column style={styles.besideSwitch}>
          <Txt variant="value" tone="secondary">
            {watched}
          </Txt>
          <Row>
            <Icon name={`trending-${way}`} tone={active ? way : 'secondary'} />
            <Txt variant="lead" tone={active ? 'text' : 'secondary'} style={styles.shrink}>
              {threshold}
            </Txt>
          </Row>
        </Column>
        <Txt variant="note" tone="secondary">
          {active
            ? standingText(words, alarm, price)
            : `${priceNowText(words, alarm, price)} · ${t('alarms.inactive')}`}
        </Txt>
        {lastFiredAt !== null && lastFiredPrice !== null && (
          <Tag
            icon="notifications"
            label={t('alarms.fired', { when: format.dateTime(lastFiredAt), price: money(lastFiredPrice) })}
          />
        )}
      </Touch>
      <View style={styles.corner}>
        <Toggle label={`${watched}, ${threshold}`} value={active} onChange={onSwitch} />
      </View>
      {error ? (
        <View style={styles.refusal}>
          <FailureBanner error={error} />
        </View>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  summary: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  besideSwitch: { paddingRight: TOUCH_TARGET + SPACE.md },
  shrink: { flexShrink: 1 },
  corner: { position: 'absolute', top: SPACE.md, right: SPACE.lg },
  refusal: { padding: SPACE.sm, paddingTop: 0 },
});
