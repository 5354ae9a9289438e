import {
  groupedForTyping,
  mayBeUnfinished,
  readTypedNumber,
  type NumberReading,
} from '@gold-shop/core/common/typedNumber';
import { useEffect, useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { problemText } from '../failureText';
import { useSettled } from '../useSettled';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while empty, NaN while the text cannot be read. */
  value: number | null;
  /** `unread` is the text behind a NaN. */
  onChange(value: number | null, unread?: string): void;
  /** The last `unread`, from a caller that keeps the value for longer than the field is on screen. */
  unread?: string;
  places: number;
  /** Needs a keypad with a minus sign. */
  signed?: boolean;
  /** A value that is set from outside is written in groups of three digits. */
  grouped?: boolean;
}

const TYPING_PAUSE_MS = 1000;

const valueOf = (reading: NumberReading): number | null =>
  reading.problem === 'required' ? null : (reading.value ?? NaN);

/** Takes a number however it is typed or pasted, and shows what it read. */
export function NumberField({
  value,
  onChange,
  unread,
  places,
  signed,
  grouped,
  error,
  hint,
  onFocus,
  onBlur,
  ...field
}: NumberFieldProps): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const [typedHere, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const typed = unread ?? typedHere;
  const paused = useSettled(typed, TYPING_PAUSE_MS) === typed;
  const read = (text: string): NumberReading => readTypedNumber(text, places, language);
  const write = (number: number): string =>
    grouped ? groupedForTyping(number, places, language) : format.editable(number);

  // What was typed stands for as long as it means the current value; a value set from outside replaces it.
  const written = value === null || Number.isNaN(value) ? '' : write(value);
  const meaning = valueOf(read(typed));
  const text = Object.is(meaning, value) ? typed : written;
  const reading = read(text);
  const enter = (next: string): void => {
    const number = valueOf(read(next));
    setTyped(next);
    onChange(number, Number.isNaN(number) ? next : undefined);
  };

  // "1,5" is no number of coins, and becomes one when the field turns to grams.
  const becameReadable = Number.isNaN(value) && Number.isFinite(meaning);
  useEffect(() => {
    if (becameReadable) onChange(meaning);
  }, [becameReadable, meaning, onChange]);

  const shown = reading.value === undefined ? undefined : format.number(reading.value);
  const readBack = shown !== undefined && shown !== text ? t('common.readAs', { value: shown }) : undefined;
  // "1.250." can only be unfinished. "1,5" may be all there is, so its error comes when typing pauses.
  const stillTyping = focused && mayBeUnfinished(text) && (reading.problem === 'not_a_number' || !paused);
  const problem = stillTyping || reading.problem === 'required' ? undefined : reading.problem;
  const ownError =
    problem === 'ambiguous'
      ? t('common.whichNumber')
      : problem && problemText(words, { problem, limit: places });

  return (
    <Column>
      <TextField
        // Android's decimal keypad has a minus sign; on iOS only this one does.
        keyboardType={
          signed && process.env.EXPO_OS === 'ios'
            ? 'numbers-and-punctuation'
            : places > 0 || signed
              ? 'numeric'
              : 'number-pad'
        }
        autoCorrect={false}
        value={text}
        onChangeText={enter}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        error={ownError ?? error}
        hint={text === typed ? (readBack ?? hint) : hint}
        {...field}
      />
      {reading.problem === 'ambiguous' && !stillTyping && (
        <Row wrap>
          {[reading.asDecimal, reading.asGrouped].map(format.editable).map((meant) => (
            <Button key={meant} small kind="outline" label={meant} onPress={() => enter(meant)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
