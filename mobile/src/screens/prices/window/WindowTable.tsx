import { ITEM_GROUPS, rowName, SIDES } from '@gold-shop/core/prices/items';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from '../../../components/ui/Panel';
import { Row } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { useAppSelector } from '../../../store/hooks';
import { useRows } from '../../../store/priceHooks';
import { usePalette } from '../../../theme/PaletteContext';
import { columnPrice, figuresByCurrency } from '../boardFigures';
import { EMS, windowLayout } from './windowLayout';
import { WindowRow } from './WindowRow';
import { WindowText } from './WindowText';

const SHORTEST_PRICE = '0.000,00'.length;
const SHORTEST_NAME = 11;

function useLongestPrice(): number {
  const { format } = useWords();
  return useAppSelector(({ prices }) =>
    (prices.board?.items ?? []).reduce((longest, item) => {
      const [[currency, { sell }]] = figuresByCurrency(item);
      return item.visible
        ? Math.max(longest, columnPrice(format, sell, { itemId: item.id, currency }).length)
        : longest;
    }, SHORTEST_PRICE),
  );
}

function Columns(room: Parameters<typeof windowLayout>[0]): ReactElement[] {
  const { t, language } = useWords();
  const { page } = usePalette();
  const rows = useRows().filter((row) => row.visible);
  const ids = ITEM_GROUPS.flatMap((group) => rows.filter((row) => row.group === group).map(({ id }) => id));
  const longestName = Math.max(SHORTEST_NAME, ...rows.map((row) => rowName(row, language).length));
  const { rowsPerColumn, ...sizes } = windowLayout(room, {
    rows: ids.length,
    longestPrice: useLongestPrice(),
    longestName,
  });
  const { fontSize, figureWidth } = sizes;

  return Array.from({ length: Math.ceil(ids.length / rowsPerColumn) }, (_, column) => {
    const own = ids.slice(column * rowsPerColumn, (column + 1) * rowsPerColumn);
    return (
      <Panel key={column} flush style={{ flex: 1, borderRadius: fontSize * 0.6 }}>
        <Row
          justify="flex-end"
          style={{
            gap: 0,
            minHeight: fontSize * EMS.heading,
            paddingHorizontal: fontSize * EMS.padding,
            backgroundColor: page,
          }}
        >
          {SIDES.map((side) => (
            <WindowText
              key={side}
              variant="eyebrow"
              tone="link"
              align="right"
              size={fontSize * EMS.note}
              style={{ width: figureWidth }}
            >
              {t(`common.sides.${side}`)}
            </WindowText>
          ))}
        </Row>
        {own.map((id) => (
          <WindowRow key={id} id={id} {...sizes} />
        ))}
        {own.length < rowsPerColumn && <View style={{ flex: rowsPerColumn - own.length }} />}
      </Panel>
    );
  });
}

/** Every visible row, as large as the room that the table is given allows. */
export function WindowTable({ gap }: { gap: number }): ReactElement {
  const [room, setRoom] = useState<{ width: number; height: number }>();
  return (
    <Row
      grow
      testID="window-table"
      align="stretch"
      style={{ gap }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && <Columns width={room.width} height={room.height} gap={gap} />}
    </Row>
  );
}
