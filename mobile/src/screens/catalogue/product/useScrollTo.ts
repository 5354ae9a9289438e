import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../../theme/metrics';
import { useReducedMotion } from '../../../theme/useReducedMotion';

// Every platform's ScrollView has this method; React Native's TypeScript types leave it out.
type Scroller = ScrollView & { getInnerViewRef(): View | null };

/** A ref for a scroller, one for a view at any depth inside it, and the way to bring that view to the top. */
export function useScrollTo(): [RefObject<ScrollView | null>, RefObject<View | null>, () => void] {
  const scroller = useRef<Scroller>(null);
  const target = useRef<View>(null);
  const animated = !useReducedMotion();
  const scroll = (): void => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    target.current?.measureLayout(content, (_x, y) =>
      scroller.current?.scrollTo({ y: y - SPACE.lg, animated }),
    );
  };
  return [scroller, target, scroll];
}
