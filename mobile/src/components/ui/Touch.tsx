import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedBySpace } from '../../platform/taps';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useSingleTap } from './useSingleTap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Takes every one of several quick taps, as a stepper's plus does. Otherwise a double tap counts once. */
  repeatable?: boolean;
  children: ReactNode;
}

/** The base of everything that can be tapped: a button unless told otherwise, with a light spring. */
export function Touch({
  role = 'button',
  style,
  disabled,
  onPress,
  repeatable,
  ...rest
}: TouchProps): ReactElement {
  const [pressed] = useState(() => new Animated.Value(0));
  const press = useSingleTap(onPress, repeatable);
  const still = useReducedMotion();
  const springTo = (toValue: number) => (): void =>
    Animated.spring(pressed, {
      toValue,
      speed: 50,
      bounciness: 4,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  const between = (rest: number, down: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [rest, down] });

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={press}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[{ opacity: between(1, 0.7), transform: [{ scale: between(1, still ? 1 : 0.98) }] }, style]}
      {...pressedBySpace(role)}
      {...rest}
    />
  );
}
