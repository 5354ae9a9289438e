import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** In a browser Animated renders every frame in script, which a board that ticks each second cannot afford. */
export function FadeOut({ durationMs, style, ...rest }: ViewProps & { durationMs: number }): ReactElement {
  return (
    <View style={[style, styles.fade, { animationDuration: `${durationMs}ms` } as ViewStyle]} {...rest} />
  );
}

const styles = StyleSheet.create({
  fade: {
    opacity: 0,
    animationKeyframes: { from: { opacity: 1 } },
    animationTimingFunction: 'ease-in',
  } as ViewStyle,
});
