import { readTypedNumber, type NumberReading } from '@gold-shop/core/common/typedNumber';
import { useEffect, useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { problemText } from '../failureText';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while empty, NaN while the text cannot be read. */
  value: number | null;
  onChange(value: number | null): void;
  places: number;
  /** Needs a keypad with a minus sign. */
  signed?: boolean;
}

const valueOf = (reading: NumberReading): number | null =>
  reading.problem === 'required' ? null : (reading.value ?? NaN);

/** Takes a number however it is typed or pasted, and shows what it read. */
export function NumberField({
  value,
  onChange,
  places,
  signed,
  error,
  hint,
  ...field
}: NumberFieldProps): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const [typed, setTyped] = useState('');
  const read = (text: string): NumberReading => readTypedNumber(text, places, language);

  // What was typed stands for as long as it means the current value; a value set from outside replaces it.
  const written = value === null || Number.isNaN(value) ? '' : format.editable(value);
  const meaning = valueOf(read(typed));
  const text = Object.is(meaning, value) ? typed : written;
  const reading = read(text);
  const enter = (next: string): void => {
    setTyped(next);
    onChange(valueOf(read(next)));
  };

  // "1,5" is no number of coins, and becomes one when the field turns to grams.
  const becameReadable = Number.isNaN(value) && Number.isFinite(meaning);
  useEffect(() => {
    if (becameReadable) onChange(meaning);
  }, [becameReadable, meaning, onChange]);

  const shown = reading.value === undefined ? undefined : format.number(reading.value);
  const readBack = shown !== undefined && shown !== text ? t('common.readAs', { value: shown }) : undefined;
  // A lone sign or mark is a number just begun.
  const unreadable = /^\s*[-−+]?[.,]?\s*$/.test(text) ? undefined : reading.problem;
  const ownError =
    unreadable === 'ambiguous'
      ? t('common.whichNumber')
      : unreadable && problemText(words, { problem: unreadable, limit: places });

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
        error={ownError ?? error}
        hint={text === typed ? (readBack ?? hint) : hint}
        {...field}
      />
      {reading.problem === 'ambiguous' && (
        <Row wrap>
          {[reading.asDecimal, reading.asGrouped].map(format.editable).map((meant) => (
            <Button key={meant} small kind="outline" label={meant} onPress={() => enter(meant)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
