import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../theme/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: a button unless told otherwise, with a light spring. */
export function Touch({ role = 'button', style, disabled, ...rest }: TouchProps): ReactElement {
  const [pressed] = useState(() => new Animated.Value(0));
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
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[{ opacity: between(1, 0.7), transform: [{ scale: between(1, still ? 1 : 0.98) }] }, style]}
      {...rest}
    />
  );
}
