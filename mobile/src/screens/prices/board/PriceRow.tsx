import type { ItemId } from '@gold-shop/core/prices/items';
import { memo, type ReactElement } from 'react';
import { useAge, useLateAlone } from '../../../components/notice/useAge';
import { Icon } from '../../../components/ui/Icon';
import { Tag } from '../../../components/ui/Marks';
import { Row } from '../../../components/ui/Stack';
import { Touch } from '../../../components/ui/Touch';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { spokenAs } from '../../../platform/spokenAs';
import { usePrice, useRowNames } from '../../../store/priceHooks';
import { SPACE } from '../../../theme/metrics';
import { columnPrice, figuresByCurrency } from '../boardFigures';
import { BuySellLine, useColumns } from '../BuySellLine';
import { usePin } from '../usePin';
import { useRowTitle } from '../useRowTitle';
import { ChosenMark } from './ChosenMark';

function Stamp({
  moment,
  late,
  updatedAt,
}: ReturnType<typeof useAge> & { updatedAt?: string }): ReactElement {
  const { t } = useWords();
  const lateAlone = useLateAlone(updatedAt);
  return (
    <Row wrap gap="xs">
      {late && <Icon name="time-outline" size={13} tone="caution" />}
      <Txt variant="note" tone={late ? 'caution' : 'secondary'}>
        {moment}
      </Txt>
      {lateAlone && <Tag mood="caution" label={t('prices.states.delayed')} />}
    </Row>
  );
}

interface PriceRowProps {
  id: ItemId;
  /** Whether its detail stands beside it; undefined where details open as screens. */
  chosen?: boolean;
  onOpen(id: ItemId): void;
}

export const PriceRow = memo(function PriceRow({ id, chosen, onOpen }: PriceRowProps): ReactElement {
  const { t, format } = useWords();
  const nameOf = useRowNames();
  const pin = usePin(id);
  const { inset } = useColumns();
  const item = usePrice(id);
  const { moment, late } = useAge(item?.updatedAt);

  const name = nameOf(id);
  const title = <Txt variant="strong">{useRowTitle(id)}</Txt>;
  const lines = item ? figuresByCurrency(item) : [];
  const spoken = [
    name,
    ...lines.map(([currency, { buy, sell, changePct }]) =>
      t('prices.spokenFigures', {
        buy: format.price(buy, id, currency),
        sell: format.price(sell, id, currency),
        change: format.percent(changePct),
      }),
    ),
    late && t('prices.states.delayed'),
    moment ?? t('prices.notPublished'),
  ];

  return (
    <Touch
      {...spokenAs(spoken.filter(Boolean).join(', '))}
      aria-expanded={chosen}
      onPress={() => onOpen(id)}
      onLongPress={pin.toggle}
      accessibilityActions={[{ name: 'pin', label: pin.label }]}
      onAccessibilityAction={pin.toggle}
    >
      {chosen && <ChosenMark />}
      {lines.map(([currency, figures], index) => (
        <BuySellLine
          key={currency}
          buy={columnPrice(format, figures.buy, { itemId: id, currency })}
          sell={columnPrice(format, figures.sell, { itemId: id, currency })}
          live={figures}
          changePct={figures.changePct}
          beneath={index > 0}
          title={
            index === 0 ? (
              title
            ) : (
              <Txt variant="note" tone="secondary">
                {t(`prices.quotedIn.${currency}`)}
              </Txt>
            )
          }
          note={index === 0 && <Stamp moment={moment} late={late} updatedAt={item?.updatedAt} />}
        />
      ))}
      {!item && (
        <Row wrap justify="space-between" style={[inset, { paddingVertical: SPACE.lg }]}>
          {title}
          <Txt variant="note" tone="secondary">
            {t('prices.notPublished')}
          </Txt>
        </Row>
      )}
    </Touch>
  );
});
