import { pricePlaces, type Currency, type ItemId } from '@gold-shop/core/prices/items';
import type { PriceFigures } from '@gold-shop/core/prices/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAge } from '../../../components/notice/useAge';
import { Icon } from '../../../components/ui/Icon';
import { Tag } from '../../../components/ui/Marks';
import { Row } from '../../../components/ui/Stack';
import { Touch } from '../../../components/ui/Touch';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { spokenAs } from '../../../platform/spokenAs';
import { useFreshness, usePrice, useRowNames } from '../../../store/priceHooks';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { BuySellLine, useColumns } from '../BuySellLine';
import { Flash } from '../Flash';

function Stamp({ moment, late }: ReturnType<typeof useAge>): ReactElement {
  const { t } = useWords();
  // When the whole board is late, the banner has said so.
  const lateAlone = useFreshness() === 'live' && late;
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
  const { link, linkWash } = usePalette();
  const { inset } = useColumns();
  const item = usePrice(id);
  const { moment, late } = useAge(item?.updatedAt);

  const name = nameOf(id);
  const title = <Txt variant="strong">{id === 'gumus' ? t('prices.perGram', { name }) : name}</Txt>;
  const quotes: [Currency, PriceFigures][] = item ? [['TRY', item]] : [];
  if (item?.usd) quotes.unshift(['USD', item.usd]);
  // Lira goes without saying, except beside dollars.
  const written = (price: number, currency: Currency): string =>
    id === 'ons' ? format.price(price, id, currency) : format.number(price, pricePlaces(id));
  const spoken = [
    name,
    ...quotes.map(([currency, { buy, sell, changePct }]) =>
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
      style={chosen && { backgroundColor: linkWash }}
    >
      {chosen && <View style={[styles.spine, { backgroundColor: link }]} />}
      {quotes.map(([currency, { buy, sell, changePct }], index) => (
        <View key={currency}>
          <Flash buy={buy} sell={sell} />
          <BuySellLine
            buy={written(buy, currency)}
            sell={written(sell, currency)}
            changePct={changePct}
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
            note={index === 0 && <Stamp moment={moment} late={late} />}
          />
        </View>
      ))}
      {!item && (
        <Row wrap justify="space-between" style={[inset, styles.missing]}>
          {title}
          <Txt variant="note" tone="secondary">
            {t('prices.notPublished')}
          </Txt>
        </Row>
      )}
    </Touch>
  );
});

const styles = StyleSheet.create({
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACE.xs },
  missing: { paddingVertical: SPACE.lg },
});
