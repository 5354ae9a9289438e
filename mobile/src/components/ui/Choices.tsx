import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tick } from '../../platform/feedback';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function Radio({
  selected,
  onSelect,
  ...rest
}: TouchProps & { selected: boolean; onSelect(): void }): ReactElement {
  const select = (): void => {
    tick();
    onSelect();
  };
  return <Touch role="radio" aria-checked={selected} onPress={select} {...rest} />;
}

/** Two to four choices side by side, the chosen one underlined. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { rule, card, link } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { borderColor: rule, backgroundColor: card }]}
    >
      {options.map((option, index) => (
        <Radio
          key={String(option.value)}
          aria-label={option.spokenLabel}
          selected={option.value === value}
          onSelect={() => onChange(option.value)}
          style={[styles.segment, index > 0 && { borderLeftWidth: 1, borderColor: rule }]}
        >
          <Txt
            variant={option.value === value ? 'strong' : 'value'}
            tone={option.value === value ? 'text' : 'secondary'}
            align="center"
          >
            {option.label}
          </Txt>
          {option.value === value && <View style={[styles.marker, { backgroundColor: link }]} />}
        </Radio>
      ))}
    </View>
  );
}

/** Filter pills. They wrap, unless `inLine` puts them in a horizontal scroller's single row. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  inLine,
}: ChoiceProps<Value> & { inLine?: boolean }): ReactElement {
  const { fill, card, rule } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !inLine && { flexWrap: 'wrap' }]}>
      {options.map((option) => (
        <Radio
          key={String(option.value)}
          aria-label={option.spokenLabel}
          selected={option.value === value}
          onSelect={() => onChange(option.value)}
          style={[
            styles.chip,
            option.value === value
              ? { backgroundColor: fill, borderColor: fill }
              : { backgroundColor: card, borderColor: rule },
          ]}
        >
          <Txt variant="value" tone={option.value === value ? 'onFill' : 'text'}>
            {option.label}
          </Txt>
        </Radio>
      ))}
    </View>
  );
}

interface TileProps {
  selected: boolean;
  onSelect(): void;
  disabled?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A choice with room for detail; the chosen one gets a coloured spine. Put tiles in a `radiogroup`. */
export function Tile({
  spokenLabel,
  style,
  children,
  ...choice
}: PropsWithChildren<TileProps>): ReactElement {
  const { card, rule, link } = usePalette();
  const surface = {
    backgroundColor: choice.disabled ? 'transparent' : card,
    borderColor: choice.selected ? link : rule,
  };
  return (
    <Radio {...choice} aria-label={spokenLabel} style={[styles.tile, surface, style]}>
      {choice.selected && <View style={[styles.spine, { backgroundColor: link }]} />}
      {children}
    </Radio>
  );
}

const centred = { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.tile, overflow: 'hidden' },
  segment: { ...centred, flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  marker: {
    position: 'absolute',
    bottom: 0,
    left: '25%',
    right: '25%',
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  chips: { flexDirection: 'row', gap: SPACE.sm },
  chip: { ...centred, paddingHorizontal: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.pill },
  tile: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
