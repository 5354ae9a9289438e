import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { useReducedMotion } from '../../../theme/useReducedMotion';
import { FadeOut } from './FadeOut';

const FADE_MS = 900;
const TINT_ALPHA = '2E';

/** Tints its parent for a moment when the price moves. It goes before the figure, so as to lie behind it. */
export function Flash({ price, reach = SPACE.xs }: { price: number; reach?: number }): ReactNode {
  const { up, down } = usePalette();
  const still = useReducedMotion();
  const [seen, setSeen] = useState({ price, move: 0 });
  if (seen.price !== price) setSeen({ price, move: price - seen.price });
  if (seen.move === 0 || still) return null;

  const backgroundColor = (seen.move > 0 ? up : down) + TINT_ALPHA;
  return (
    <FadeOut
      key={price}
      testID="price-flash"
      durationMs={FADE_MS}
      style={[
        StyleSheet.absoluteFill,
        { left: -reach, right: -reach, borderRadius: 1.5 * reach, backgroundColor },
      ]}
    />
  );
}
