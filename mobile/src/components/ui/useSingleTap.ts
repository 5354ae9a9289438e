import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { tapOf } from '../../platform/taps';
import type { Tap } from '../../platform/tapTypes';

type OnPress = (event: GestureResponderEvent) => void;

const DOUBLE_TAP = { ms: 500, points: 24 };

// One for the whole app: the second tap lands on whatever the first one uncovered.
let lastTap: (Tap & { controlId: string }) | undefined;

function repeats(tap: Tap, earlier: Tap): boolean {
  const near = Math.hypot(tap.x - earlier.x, tap.y - earlier.y) < DOUBLE_TAP.points;
  return !tap.single && near && Math.abs(tap.at - earlier.at) < DOUBLE_TAP.ms;
}

function accept(tap: Tap, controlId: string, repeatable: boolean): boolean {
  if (lastTap && repeats(tap, lastTap) && !(repeatable && controlId === lastTap.controlId)) return false;
  lastTap = { ...tap, controlId };
  return true;
}

/** Drops the second tap of a double tap, unless both are on the same `repeatable` control. */
export function useSingleTap(onPress: OnPress | null | undefined, repeatable = false): OnPress {
  const controlId = useId();
  return (event) => {
    const tap = tapOf(event);
    if (!tap || accept(tap, controlId, repeatable)) onPress?.(event);
  };
}
