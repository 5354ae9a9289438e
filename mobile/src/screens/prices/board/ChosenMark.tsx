import type { ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';

export interface Opening {
  /** The item whose detail stands beside the board; undefined where details open as screens. */
  chosen?: ItemId;
  onOpen(id: ItemId): void;
}

/** The wash and spine behind the item whose detail stands beside the board. */
export function ChosenMark(): ReactElement {
  const { link, linkWash } = usePalette();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: linkWash, borderColor: link, borderLeftWidth: SPACE.xs },
      ]}
    />
  );
}
