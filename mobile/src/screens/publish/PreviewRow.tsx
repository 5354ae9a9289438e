import { percentChange } from '@gold-shop/core/common/decimal';
import { pricePlaces, rowOf, SIDES, type ItemId, type Margin, type Side } from '@gold-shop/core/prices/items';
import type { PlannedPrice } from '@gold-shop/core/prices/publishPlan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAge } from '../../components/notice/useAge';
import { Icon } from '../../components/ui/Icon';
import { Change, Tag } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { spokenAs } from '../../platform/spokenAs';
import { useRowNames } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { marginParts } from './marginText';
import type { PublishForm } from './usePublishForm';

export const FIGURE_WIDTH = 80;
export const ROW_PADDING = 14;

const TAG_MOODS = {
  hidden: 'link',
  manual: 'link',
  ageing: 'caution',
  late: 'caution',
  largeMove: 'caution',
  faulty: 'down',
} as const;

interface FigureProps {
  side: Side;
  before?: PlannedPrice;
  after: PlannedPrice;
  margin?: Margin;
}

function Figure({ side, before, after, margin }: FigureProps): ReactElement {
  const words = useWords();
  const { format } = words;
  const write = (price: PlannedPrice): string => format.number(price[side], pricePlaces(price.id));
  const changed = before?.[side] !== after[side];
  return (
    <Column align="flex-end" style={styles.figure}>
      {changed && before && (
        <Txt variant="note" tone="secondary" style={styles.old}>
          {write(before)}
        </Txt>
      )}
      <Txt variant={changed ? 'strong' : 'value'}>{write(after)}</Txt>
      {changed && before && <Change percent={percentChange(after[side], before[side])} />}
      {margin &&
        marginParts(words, margin, side).map((part) => (
          <Txt key={part} variant="note" tone="secondary">
            {part}
          </Txt>
        ))}
      {after.usd && <Txt variant="note">{format.price(after.usd[side], after.id, 'USD')}</Txt>}
    </Column>
  );
}

interface PreviewRowProps {
  id: ItemId;
  form: PublishForm;
  open: boolean;
  onPress(): void;
}

export function PreviewRow({ id, form, open, onPress }: PreviewRowProps): ReactElement {
  const { t, format } = useWords();
  const nameOf = useRowNames();
  const { plan } = form;
  const [before, after] = [form.prices, plan.prices].map((prices) => prices.find((price) => price.id === id));
  const applies: Record<keyof typeof TAG_MOODS, unknown> = {
    hidden: !rowOf(plan.pricing.rows, id).visible,
    manual: after?.source === 'manual',
    ageing: plan.pricing.overrides[id]?.ageing,
    late: useAge(after?.updatedAt).late,
    largeMove: plan.concerns.some((concern) => concern.kind === 'large_move' && concern.itemId === id),
    faulty: (form.attempted || !open) && form.hasProblemIn(id),
  };
  const tags = (Object.keys(applies) as (keyof typeof applies)[]).filter((tag) => applies[tag]);

  const showsMargins = after?.source === 'derived' && !plan.moves.some(({ itemId }) => itemId === id);

  const name = nameOf(id);
  const absence = t(before ? 'publish.preview.withdrawn' : 'publish.preview.unpublished');
  const spokenSide = (price: PlannedPrice, side: Side): string => {
    const [from, to] = [before, price].map((figures) => figures && format.price(figures[side], id));
    return `${t(`common.sides.${side}`)} ${from && from !== to ? t('publish.fromTo', { from, to }) : to}`;
  };
  const spoken = [
    name,
    ...(after ? SIDES.map((side) => spokenSide(after, side)) : [absence]),
    ...tags.map((tag) => t(`publish.preview.tags.${tag}`)),
  ];

  return (
    <Touch {...spokenAs(spoken.join(', '))} aria-expanded={open} onPress={onPress} style={styles.row}>
      <Row wrap gap="xs" align="flex-start" justify="flex-end">
        <Column style={styles.name}>
          <Row gap="xs">
            <Txt variant="value" style={styles.shrink}>
              {name}
            </Txt>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} tone="link" />
          </Row>
          {showsMargins && (
            <Txt variant="note" tone="secondary">
              {t('publish.preview.margin')}
            </Txt>
          )}
          {tags.length > 0 && (
            <Row wrap gap="xs" style={styles.tags}>
              {tags.map((tag) => (
                <Tag key={tag} mood={TAG_MOODS[tag]} label={t(`publish.preview.tags.${tag}`)} />
              ))}
            </Row>
          )}
        </Column>
        {after ? (
          <Row gap="xs" align="flex-start">
            {SIDES.map((side) => (
              <Figure
                key={side}
                side={side}
                before={before}
                after={after}
                margin={showsMargins ? plan.pricing.margins[id] : undefined}
              />
            ))}
          </Row>
        ) : (
          <Txt tone="secondary">{absence}</Txt>
        )}
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: ROW_PADDING, paddingVertical: SPACE.md },
  name: { flexGrow: 1, flexBasis: FIGURE_WIDTH },
  tags: { marginTop: SPACE.xs },
  shrink: { flexShrink: 1 },
  figure: { minWidth: FIGURE_WIDTH },
  old: { textDecorationLine: 'line-through' },
});
