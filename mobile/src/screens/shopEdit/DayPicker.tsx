import { addDays } from '@gold-shop/core/common/istanbul';
import { WEEKDAYS, weekdayOf } from '@gold-shop/core/shop/openingHours';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

// Six weeks hold any month, so the buttons stay in place from one month to the next.
const CELLS = 6 * WEEKDAYS.length;

const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

interface DayPickerProps {
  /** Days before it cannot be chosen. */
  today: string;
  chosen: readonly string[];
  onToggle(day: string): void;
}

/** A month in which several days can be chosen, which the platforms' date pickers do not allow. */
export function DayPicker({ today, chosen, onToggle }: DayPickerProps): ReactElement {
  const { t, format, language } = useWords();
  const palette = usePalette();
  const [month, setMonth] = useState(firstOfMonth(today));
  const lead = WEEKDAYS.indexOf(weekdayOf(month));
  const days = Array.from({ length: CELLS }, (_, cell) => addDays(month, cell - lead));

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          repeatable
          icon="chevron-back"
          label={t('shop.edit.previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Txt variant="lead" aria-live="polite">
          {new Date(month).toLocaleDateString(language, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Txt>
        <IconButton
          repeatable
          icon="chevron-forward"
          label={t('shop.edit.nextMonth')}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={styles.cell}>
            <Txt variant="label" tone="secondary">
              {t(`shop.edit.weekdays.${weekday}`)}
            </Txt>
          </View>
        ))}
        {days.map((day) => {
          if (firstOfMonth(day) !== month) return <View key={day} style={styles.cell} />;
          const [isPast, isChosen] = [day < today, chosen.includes(day) && day >= today];
          return (
            <Touch
              key={day}
              repeatable
              role="checkbox"
              aria-checked={isChosen}
              aria-label={`${format.date(day, 'long')}, ${t(`common.weekdays.${weekdayOf(day)}`)}`}
              disabled={isPast}
              onPress={() => onToggle(day)}
              style={[
                styles.cell,
                styles.day,
                { borderColor: day === today ? palette.outline : palette.page },
                isChosen && { backgroundColor: palette.fill },
              ]}
            >
              <Txt
                variant="value"
                tone={isChosen ? 'onFill' : 'text'}
                style={isPast && { color: palette.outline }}
              >
                {Number(day.slice(8))}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Into the sheet's margin, so that seven touch targets fit on the narrowest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: SPACE.xs - SPACE.gutter },
  cell: { width: '14.28%', minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: { borderWidth: 1, borderRadius: RADIUS.control },
});
