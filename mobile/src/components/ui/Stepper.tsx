import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { FONT, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { IconButton } from './IconButton';
import { Rule } from './Panel';

interface StepperProps {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** A whole quantity from 1 to `max`, stepped or typed. Text that is no whole number changes nothing. */
export function Stepper({ label, value, max, onChange }: StepperProps): ReactElement {
  const { t } = useWords();
  const { rule, card, text } = usePalette();
  const [draft, setDraft] = useState<string>();
  const settle = (wanted: number): void => {
    setDraft(undefined);
    onChange(Math.max(1, Math.min(wanted, max)));
  };
  const enter = (typed: string): void => (/^[1-9]\d*$/.test(typed) ? settle(Number(typed)) : setDraft(typed));

  return (
    <View style={[styles.frame, { borderColor: rule, backgroundColor: card }]}>
      <IconButton
        bare
        icon="remove"
        label={`${t('common.fewer')}: ${label}`}
        disabled={value <= 1}
        onPress={() => settle(value - 1)}
      />
      <Rule upright />
      <TextInput
        aria-label={label}
        keyboardType="number-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        value={draft ?? String(value)}
        onChangeText={enter}
        onBlur={() => setDraft(undefined)}
        style={[styles.input, { color: text }]}
      />
      <Rule upright />
      <IconButton
        bare
        icon="add"
        label={`${t('common.more')}: ${label}`}
        disabled={value >= max}
        onPress={() => settle(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.tile },
  input: {
    width: 48,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT.semibold,
    fontSize: 16,
  },
});
