import { readTypedNumber } from '@gold-shop/core/common/typedNumber';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { FONT, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { problemText } from '../failureText';
import { FieldMessage } from './FieldFrame';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Rule } from './Panel';

interface StepperProps {
  label: string;
  value: number;
  max: number;
  /** Replaces "At most 4", where there is a better reason to give. */
  limitText?: string;
  onChange(value: number): void;
  /** True while the text is refused. `value` is then not what the user asked for, so nothing may act on it. */
  onRefused?(refused: boolean): void;
}

const INPUT_WIDTH = 48;

/** A whole quantity from 1 to `max`, stepped or typed. Other text stays as typed, above the limit or the error. */
export function Stepper({ label, value, max, limitText, onChange, onRefused }: StepperProps): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const { rule, card, text, down } = usePalette();
  const [draft, setDraft] = useState<string>();
  const limit = limitText ?? t('common.atMost', { limit: format.number(max) });

  const check = (typed: string): { wanted?: number; error?: string } => {
    const { value: wanted } = readTypedNumber(typed, 0, language);
    if (wanted === undefined) return { error: problemText(words, { problem: 'whole_number' }) };
    if (wanted < 1) return { error: problemText(words, { problem: 'too_small', limit: 1 }) };
    return wanted > max ? { error: limit } : { wanted };
  };
  const { wanted, error } = draft === undefined ? {} : check(draft);
  const refused = error !== undefined;
  // A quantity that is set from outside replaces the typed one.
  if (wanted !== undefined && wanted !== value) setDraft(undefined);

  const enter = (typed: string): void => {
    setDraft(typed);
    const quantity = check(typed).wanted;
    if (quantity !== undefined) onChange(quantity);
  };
  const stepTo = (quantity: number): void => {
    setDraft(undefined);
    onChange(Math.max(1, Math.min(quantity, max)));
  };

  const report = useEffectEvent((state: boolean) => onRefused?.(state));
  useEffect(() => {
    if (!refused) return;
    report(true);
    return () => report(false);
  }, [refused]);

  const shown = (refused && readTypedNumber(draft ?? '', 0, language).value) || value;
  return (
    <View style={styles.stepper}>
      <View style={[styles.frame, { borderColor: refused ? down : rule, backgroundColor: card }]}>
        <IconButton
          bare
          repeatable
          icon="remove"
          label={`${t('common.fewer')}: ${label}`}
          disabled={!refused && value <= 1}
          onPress={() => stepTo(shown - 1)}
        />
        <Rule upright />
        <Input
          aria-label={label}
          keyboardType="number-pad"
          selectTextOnFocus
          maxFontSizeMultiplier={1.4}
          value={draft ?? String(value)}
          onChangeText={enter}
          onBlur={() => draft?.trim() === '' && setDraft(undefined)}
          style={[styles.input, { color: text }]}
        />
        <Rule upright />
        <IconButton
          bare
          repeatable
          icon="add"
          label={`${t('common.more')}: ${label}`}
          disabled={shown >= max}
          onPress={() => stepTo(shown + 1)}
        />
      </View>
      {(refused || (value === max && max > 1)) && <FieldMessage error={error} hint={limit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as its parts and their four rules, so that a message wraps beneath.
  stepper: { width: 2 * TOUCH_TARGET + INPUT_WIDTH + 4 },
  frame: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.tile },
  input: {
    width: INPUT_WIDTH,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT.semibold,
    fontSize: 16,
  },
});
