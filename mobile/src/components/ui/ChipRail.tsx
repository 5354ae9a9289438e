import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Chips, type ChoiceProps } from './Choices';

/** One row of chips that scrolls from edge to edge. It fades out, so that it never seems to end with a chip. */
export function ChipRail<Value>(choice: ChoiceProps<Value>): ReactElement {
  const { gutter } = useLayout('wide');
  const { page } = usePalette();
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        <Chips inLine {...choice} />
      </ScrollView>
      <LinearGradient
        colors={[`${page}00`, page]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fade, { width: gutter + SPACE.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
