import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import { Badge } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface IconButtonProps extends Action, Pick<TouchProps, 'repeatable'> {
  icon: IconName;
  tone?: Tone;
  /** Without the outlined square. */
  bare?: boolean;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  bare,
  badge = 0,
  disabled,
  repeatable,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touch
      aria-label={badge > 0 ? `${label}, ${badge}` : label}
      onPress={onPress}
      disabled={disabled}
      repeatable={repeatable}
      style={[styles.square, { borderColor: bare ? 'transparent' : palette.outline }]}
    >
      <Icon name={icon} tone={tone} color={disabled ? palette.outline : undefined} />
      <Badge corner count={badge} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  square: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
