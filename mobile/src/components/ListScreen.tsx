import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { LIST_KEYBOARD_DISMISSAL } from '../platform/keyboard';
import { SPACE } from '../theme/metrics';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Column, Row } from './ui/Stack';

interface ListScreenProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  columns?: number;
  /** Between rows and columns; 0 for ledger rows that draw their own hairlines. */
  gap?: number;
  /** Above the list: filters, banners. */
  before?: ReactNode;
  /** Below it: an empty, loading or failed state, the notice. */
  after?: ReactNode;
  onEndReached?(): void;
}

/** A screen around one virtualised list or grid. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  columns = 1,
  gap = SPACE.md,
  before,
  after,
  onEndReached,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
        items.slice(row * columns, (row + 1) * columns),
      ),
    [items, columns],
  );

  return (
    <ScreenFrame {...frame}>
      {({ header, pageStyle, endPadding, scrollProps }) => (
        <FlatList
          {...scrollProps}
          keyboardDismissMode={LIST_KEYBOARD_DISMISSAL}
          data={rows}
          keyExtractor={(row) => row.map(keyOf).join()}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          windowSize={7}
          ListHeaderComponent={
            <>
              {header}
              {before ? (
                <Column gap="lg" style={[pageStyle, { paddingBottom: SPACE.lg }]}>
                  {before}
                </Column>
              ) : null}
            </>
          }
          renderItem={({ item: row, index }) => (
            <Row align="stretch" style={[pageStyle, { gap, paddingBottom: gap }]}>
              {Array.from({ length: columns }, (_, column) => {
                const item = row[column];
                return (
                  <View key={column} style={{ flex: 1 }}>
                    {item !== undefined && renderItem(item, index * columns + column)}
                  </View>
                );
              })}
            </Row>
          )}
          ListFooterComponentStyle={{ flexGrow: 1 }}
          ListFooterComponent={
            <Column
              gap="lg"
              style={[pageStyle, { flexGrow: 1, paddingTop: SPACE.sm, paddingBottom: endPadding }]}
            >
              {after}
            </Column>
          }
        />
      )}
    </ScreenFrame>
  );
}
