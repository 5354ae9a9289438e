import type { KeyboardEvent, MouseEvent } from 'react';
import type { Role } from 'react-native';
import type { Tap } from './tapTypes';

/** Undefined for a press from a screen reader or a keyboard. */
export function tapOf({ detail, clientX, clientY, timeStamp }: MouseEvent): Tap | undefined {
  if (!detail) return undefined;
  // Every browser counts a mouse's clicks, but not every one counts a finger's taps.
  const single = detail === 1 && !matchMedia('(pointer: coarse)').matches;
  return { x: clientX, y: clientY, at: timeStamp, single };
}

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web presses only buttons on Space. */
export function pressedBySpace(role: Role): { onKeyDown?: typeof clickOnSpace } {
  return role === 'button' || role === 'link' ? {} : { onKeyDown: clickOnSpace };
}
