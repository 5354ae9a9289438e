import type { BuySell } from '@gold-shop/core/prices/pricing';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { useReducedMotion } from '../../theme/useReducedMotion';

const FADE_MS = 1100;
const STRENGTH = 0.14;

/** Tints its parent for a moment when the price moves. It goes before the figures, so as to lie behind them. */
export function Flash({ buy, sell, style }: BuySell & { style?: ViewStyle }): ReactNode {
  const { up, down } = usePalette();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  const [seen, setSeen] = useState({ buy, sell, move: 0 });
  if (seen.buy !== buy || seen.sell !== sell)
    setSeen({ buy, sell, move: sell - seen.sell || buy - seen.buy });
  const flashes = seen.move !== 0 && !still;

  useEffect(() => {
    if (!flashes) return;
    opacity.setValue(STRENGTH);
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [flashes, seen, opacity]);

  if (!flashes) return null;
  return (
    <Animated.View
      testID="price-flash"
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: seen.move > 0 ? up : down }, style]}
    />
  );
}
