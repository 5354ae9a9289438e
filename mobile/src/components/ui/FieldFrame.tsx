import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../../platform/feedback';
import { SPACE, TOUCH_TARGET, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Txt } from './Txt';

export interface FieldTexts {
  label: string;
  error?: string;
  hint?: string;
}

/** One line that is always there, so an error never moves the layout. Errors are spoken. */
export function FieldMessage({ error, hint }: Omit<FieldTexts, 'label'>): ReactElement {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);
  return (
    <Txt
      key={error ? 'error' : 'hint'}
      variant="note"
      tone={error ? 'down' : 'secondary'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </Txt>
  );
}

/** Label above, an underline, and the message beneath. */
export function FieldFrame({
  label,
  error,
  hint,
  focused,
  children,
}: PropsWithChildren<FieldTexts & { focused?: boolean }>): ReactElement {
  const { down, link, outline } = usePalette();
  const restColor = focused ? link : outline;
  const thickness = focused || error ? 2 : 1;
  return (
    <View>
      <Txt variant="label" tone="secondary" aria-hidden>
        {label}
      </Txt>
      <View
        style={[
          styles.line,
          {
            borderColor: error ? down : restColor,
            borderBottomWidth: thickness,
            paddingBottom: 2 - thickness,
          },
        ]}
      >
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET + 2, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  message: { minHeight: TYPE.note.lineHeight, marginTop: SPACE.xs },
});
