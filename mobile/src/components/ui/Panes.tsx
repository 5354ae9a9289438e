import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PaneWidth, useLayout } from '../../theme/layout';
import { usePalette } from '../../theme/PaletteContext';

/** A list and its detail side by side, each a whole screen. A window that is not `wide` shows the detail alone. */
export function Panes({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const { width, wide } = useLayout();
  const listWidth = wide ? Math.round(Math.min(440, width * 0.48)) : 0;
  return (
    <View style={{ flex: 1, flexDirection: 'row', gap: 1, backgroundColor: usePalette().sunken }}>
      <View style={{ width: listWidth }}>
        <PaneWidth value={listWidth}>{wide && list}</PaneWidth>
      </View>
      <View style={{ flex: 1 }}>
        <PaneWidth value={width - listWidth - 1}>{detail}</PaneWidth>
      </View>
    </View>
  );
}
