import type { ItemId } from '@gold-shop/core/prices/items';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLateAlone } from '../../../components/notice/useAge';
import { Change, Tag } from '../../../components/ui/Marks';
import { Panel } from '../../../components/ui/Panel';
import { Bone } from '../../../components/ui/Skeleton';
import { Row } from '../../../components/ui/Stack';
import { Touch } from '../../../components/ui/Touch';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { usePrice, useRowNames, useRows } from '../../../store/priceHooks';
import { RADIUS, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { figuresByCurrency } from '../boardFigures';
import { useColumns } from '../BuySellLine';
import { Flash } from '../flash/Flash';
import { colourOf } from '../itemColour';
import { useBoardState } from '../useBoardState';
import { ChosenMark, type Opening } from './ChosenMark';

const SYMBOLS = { ons: 'Au', gumus: 'Ag', usd: '$', eur: '€' };
type MarketId = keyof typeof SYMBOLS;
const MARKET_IDS = Object.keys(SYMBOLS) as MarketId[];
const WASH_ALPHA = '24';

function Hallmark({ id }: { id: MarketId }): ReactElement {
  const colour = usePalette()[colourOf(id)];
  return (
    <View
      aria-hidden
      style={[styles.hallmark, { borderColor: colour, backgroundColor: colour + WASH_ALPHA }]}
    >
      <Txt variant="label" allowFontScaling={false}>
        {SYMBOLS[id]}
      </Txt>
    </View>
  );
}

const TileFigures = memo(function TileFigures({ id }: { id: ItemId }): ReactElement {
  const { t, format } = useWords();
  const item = usePrice(id);
  const late = useLateAlone(item?.updatedAt);
  if (!item)
    return (
      <Txt variant="note" tone="secondary" style={styles.missing}>
        {t('prices.notPublished')}
      </Txt>
    );

  const [[currency, { sell, changePct }]] = figuresByCurrency(item);
  return (
    <>
      <View>
        <Flash price={sell} />
        <Txt variant="lead" style={styles.figure}>
          {format.price(sell, id, currency)}
        </Txt>
      </View>
      <Row wrap gap="xs">
        <Change percent={changePct} />
        {late && <Tag mood="caution" label={t('prices.states.delayed')} />}
      </Row>
    </>
  );
});

/** The sell prices of the ounce, silver, the dollar and the euro, in view with gram gold. */
export function MarketTiles({ chosen, onOpen }: Opening): ReactNode {
  const nameOf = useRowNames();
  const { rule } = usePalette();
  const { stacked, inset } = useColumns();
  const rows = useRows();
  const awaited = useBoardState() === 'awaited';
  const ids = MARKET_IDS.filter((id) => awaited || rows.some((row) => row.id === id && row.visible));
  if (ids.length === 0) return null;

  const tile = [styles.tile, inset, { borderColor: rule }, stacked && styles.wholeLine];
  return (
    <Panel flush>
      <View style={styles.grid}>
        {ids.map((id) =>
          awaited ? (
            <View key={id} style={[tile, styles.bones]}>
              <Bone width="45%" height={10} />
              <Bone width="75%" height={TYPE.note.lineHeight} />
            </View>
          ) : (
            <Touch key={id} onPress={() => onOpen(id)} style={tile}>
              {chosen === id && <ChosenMark />}
              <Txt variant="eyebrow" tone="secondary" numberOfLines={1} style={styles.name}>
                {nameOf(id)}
              </Txt>
              <TileFigures id={id} />
              <Hallmark id={id} />
            </Touch>
          ),
        )}
      </View>
    </Panel>
  );
}

const HALLMARK = 26;

const styles = StyleSheet.create({
  // The panel clips the rules of the outer tiles.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  tile: {
    flexGrow: 1,
    flexBasis: '50%',
    minHeight: 88,
    alignItems: 'flex-start',
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  wholeLine: { flexBasis: '100%' },
  bones: { justifyContent: 'center', gap: SPACE.md },
  name: { maxWidth: '80%' },
  figure: { fontSize: 18, lineHeight: 28, letterSpacing: -0.3 },
  missing: { marginTop: SPACE.md },
  hallmark: {
    position: 'absolute',
    top: SPACE.sm,
    right: 10,
    width: HALLMARK,
    height: HALLMARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
