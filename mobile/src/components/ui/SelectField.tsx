import { foldForSearch } from '@gold-shop/core/common/language';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import type { ChoiceProps } from './Choices';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import { Ledger } from './Panel';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { Touch } from './Touch';
import { Txt } from './Txt';

const SEARCH_FROM = 15;

function OptionList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const matching = options.filter((option) => foldForSearch(option.label).includes(foldForSearch(search)));
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <TextField
          label={t('common.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          hint={matching.length === 0 ? t('common.noMatch') : undefined}
        />
      )}
      <View role="radiogroup" aria-label={label}>
        <Ledger>
          {matching.map((option) => (
            <Touch
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <Txt variant={option.value === value ? 'strong' : 'body'} style={styles.grow}>
                {option.label}
              </Txt>
              {option.value === value && <Icon name="checkmark" tone="link" />}
            </Touch>
          ))}
        </Ledger>
      </View>
    </>
  );
}

/** A field that opens its options in a sheet, with a search when they are many. */
export function SelectField<Value>({
  error,
  hint,
  spokenLabel,
  ...choice
}: ChoiceProps<Value> & FieldTexts & { spokenLabel?: string }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? t('common.choose');
  const choose = (value: Value): void => {
    setOpen(false);
    choice.onChange(value);
  };
  return (
    <FieldFrame label={choice.label} error={error} hint={hint} focused={open}>
      <Touch
        aria-label={`${spokenLabel ?? choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        <Txt variant="value" tone={chosen ? 'text' : 'secondary'} style={styles.chosen}>
          {shown}
        </Txt>
        <Icon name="chevron-down" size={18} tone="secondary" />
      </Touch>
      {open && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <OptionList {...choice} onChange={choose} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  chosen: { flex: 1, fontSize: 16 },
  grow: { flex: 1 },
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.lg },
});
