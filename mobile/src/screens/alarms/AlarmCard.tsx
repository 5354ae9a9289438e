import { conditionOf, nextTarget } from '@gold-shop/core/alarms/alarmRules';
import type { Alarm, AlarmChange } from '@gold-shop/core/alarms/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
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
import { alarmName, priceNowText, standingText, thresholdText, watchedText } from './wording';

interface AlarmCardProps {
  alarm: Alarm;
  /** The user had not seen its firing before. */
  isNew: boolean;
  /** Why its switch moved back. */
  error: unknown;
  onOpen(): void;
  onChange(change: AlarmChange): void;
}

export function AlarmCard({ alarm, isNew, error, onOpen, onChange }: AlarmCardProps): ReactElement {
  const words = useWords();
  const name = useRowNames()(alarm.itemId);
  const { t, format } = words;
  const price = useWatchedPrice(alarm);
  const { active, direction, lastFiredAt, lastFiredPrice } = alarm;
  const money = (value: number): string => format.price(value, alarm.itemId, alarm.currency);
  const hasFired = !active && alarm.fired !== null;
  const way = direction === 'above' ? 'up' : 'down';

  return (
    <Panel flush style={styles.card}>
      <Touch onPress={onOpen} style={styles.summary}>
        <Column style={styles.besideSwitch}>
          <Txt variant="value" tone="secondary">
            {watchedText(words, alarm, name)}
          </Txt>
          <Row>
            <Icon name={`trending-${way}`} tone={active ? way : 'secondary'} />
            <Txt variant="lead" tone={active ? 'text' : 'secondary'} style={styles.shrink}>
              {thresholdText(words, alarm)}
            </Txt>
          </Row>
        </Column>
        <Txt variant="note" tone="secondary">
          {active
            ? standingText(words, alarm, price)
            : `${priceNowText(words, alarm, price)} · ${t('alarms.inactive')}`}
        </Txt>
        {hasFired && lastFiredAt !== null && lastFiredPrice !== null && (
          <Row wrap gap="xs">
            {isNew && <Tag mood="up" label={t('alarms.newFiring')} />}
            <Tag
              icon="notifications"
              label={t('alarms.fired', { when: format.dateTime(lastFiredAt), price: money(lastFiredPrice) })}
            />
          </Row>
        )}
      </Touch>
      <View style={styles.corner}>
        <Toggle
          label={alarmName(words, alarm, name)}
          value={active}
          onChange={(on) => onChange({ active: on })}
        />
      </View>
      {hasFired && price !== undefined && (
        <View style={styles.below}>
          <Button
            small
            kind="outline"
            icon="refresh"
            label={t('alarms.setAgain', { target: money(nextTarget(alarm, price)) })}
            onPress={() =>
              onChange({ active: true, target: nextTarget(alarm, price), from: conditionOf(alarm) })
            }
          />
        </View>
      )}
      {error ? (
        <View style={styles.below}>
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
  below: { padding: SPACE.lg, paddingTop: 0 },
});
