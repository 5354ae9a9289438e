import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Labelled {
  label: string;
  note?: string;
}

function Labels({ label, note, quiet }: Labelled & { quiet?: boolean }): ReactElement {
  return (
    <Column style={styles.labels}>
      <Txt variant={quiet ? 'body' : 'value'} tone={quiet ? 'secondary' : 'text'}>
        {label}
      </Txt>
      {note ? (
        <Txt variant="note" tone="secondary">
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}

/** A receipt line: label left, figure right. */
export function ValueRow({
  value,
  tone,
  total,
  ...labels
}: Labelled & { value: ReactNode; tone?: Tone; total?: boolean }): ReactElement {
  const isText = typeof value === 'string';
  return (
    <View style={styles.row} accessible={isText}>
      <Labels {...labels} quiet={!total} />
      {isText ? (
        <Txt variant={total ? 'lead' : 'value'} tone={tone} align="right" style={styles.value}>
          {value}
        </Txt>
      ) : (
        value
      )}
    </View>
  );
}

interface LinkRowProps extends Labelled {
  icon?: IconName;
  /** What a tap does; a chevron by default. */
  endIcon?: IconName;
  /** How many things wait there. */
  badge?: number;
  onPress(): void;
}

export function LinkRow({
  icon,
  endIcon = 'chevron-forward',
  badge,
  onPress,
  ...labels
}: LinkRowProps): ReactElement {
  return (
    <Touch onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} tone="link" />}
      <Labels {...labels} />
      <Badge count={badge} />
      <Icon name={endIcon} size={18} tone="secondary" />
    </Touch>
  );
}

interface SwitchProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function Knob({ on }: { on: boolean }): ReactElement {
  const { fill, onFill, outline } = usePalette();
  return (
    <View
      style={[
        styles.track,
        on ? { backgroundColor: fill, borderColor: fill, alignItems: 'flex-end' } : { borderColor: outline },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: on ? onFill : outline }]} />
    </View>
  );
}

/** A switch alone, for a row that is itself a button. */
export function Toggle({ label, value, onChange, disabled }: SwitchProps & { label: string }): ReactElement {
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Knob on={value} />
    </Touch>
  );
}

export function SwitchRow({ value, onChange, disabled, ...labels }: Labelled & SwitchProps): ReactElement {
  return (
    <Touch
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Labels {...labels} />
      <Knob on={value} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '65%' },
  toggle: { minHeight: 48, minWidth: 48, justifyContent: 'center' },
  track: { width: 48, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
