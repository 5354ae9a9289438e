import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SHORT_HEIGHT, SPACE, SPLIT_WIDTH } from './metrics';

export const PaneWidth = createContext<number | undefined>(undefined);

interface Layout {
  /** Of the window, or of the pane when two stand side by side. */
  width: number;
  /** Room for a list and its detail, or for two columns. */
  wide: boolean;
  /** A small phone, or one on its side. */
  short: boolean;
  /** The side padding that centres the content and clears a notch. */
  gutter: number;
  contentWidth: number;
}

export function useLayout(measure: keyof typeof CONTENT_WIDTH = 'narrow'): Layout {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = useContext(PaneWidth) ?? window.width;
  const least = Math.max(width < 360 ? SPACE.md : SPACE.gutter, left, right);
  const gutter = Math.max(least, (width - CONTENT_WIDTH[measure]) / 2);
  return {
    width,
    wide: width >= SPLIT_WIDTH,
    short: window.height <= SHORT_HEIGHT,
    gutter,
    contentWidth: width - 2 * gutter,
  };
}
