import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Txt } from './Txt';

/** A count in a pill, in line or over its parent's `corner`. Nothing for none. */
export function Badge({ count = 0, corner }: { count?: number; corner?: boolean }): ReactNode {
  const { fill } = usePalette();
  if (count <= 0) return null;
  return (
    <View style={[styles.pill, corner && styles.corner, { backgroundColor: fill }]}>
      <Txt variant="label" tone="onFill" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 20, padding: 1, paddingHorizontal: 5, alignItems: 'center', borderRadius: RADIUS.pill },
  corner: { position: 'absolute', top: -6, right: -6 },
});
