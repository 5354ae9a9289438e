import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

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
      {badge > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.fill }]}>
          <Txt variant="label" tone="onFill" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? '99+' : badge}
          </Txt>
        </View>
      )}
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
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    padding: 1,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
});
