import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Stack';

// The longest search that the API takes.
const MAX_LENGTH = 100;

interface SearchBoxProps {
  label?: string;
  text: string;
  onChange(text: string): void;
}

export function SearchBox({ label, text, onChange }: SearchBoxProps): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: palette.sunken, borderColor: focused ? palette.text : palette.outline },
      ]}
    >
      <Icon name="search-outline" tone="secondary" />
      <Input
        aria-label={label ?? t('catalogue.search')}
        placeholder={label ?? t('catalogue.search')}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.link}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.text }]}
      />
      {text !== '' && (
        <IconButton bare icon="close" label={t('catalogue.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACE.md, borderWidth: 1, borderRadius: RADIUS.control },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
