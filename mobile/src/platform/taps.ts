import type { GestureResponderEvent, Role, ViewProps } from 'react-native';
import type { Tap } from './tapTypes';

/** Undefined for a press from a screen reader or a keyboard. */
export function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (event?.nativeEvent?.pageX === undefined) return undefined;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return { x: pageX, y: pageY, at: timestamp };
}

/** A phone's keyboard presses every kind of control by itself. */
export function pressedBySpace(_role: Role): ViewProps {
  return {};
}
