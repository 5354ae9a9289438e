import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Txt } from './Txt';

/** A small mark, one line and at most one action. */
export function Empty({
  icon,
  message,
  action,
}: {
  icon: IconName;
  message: string;
  action?: Action;
}): ReactElement {
  const { card, rule } = usePalette();
  return (
    <Column gap="lg" align="center" style={styles.frame}>
      <View style={[styles.mark, { backgroundColor: card, borderColor: rule }]}>
        <Icon name={icon} size={26} tone="link" />
      </View>
      <Txt tone="secondary" align="center" style={styles.message}>
        {message}
      </Txt>
      {action && <Button small {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: SPACE.section, paddingHorizontal: SPACE.lg },
  mark: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  message: { maxWidth: 320 },
});
