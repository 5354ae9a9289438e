import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { CHART_RANGES, type ChartRange } from '@gold-shop/core/prices/historyRanges';
import {
  currenciesOf,
  rowName,
  type BoardRow,
  type Currency,
  type ItemId,
} from '@gold-shop/core/prices/items';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useServerClock } from '../../../api/serverClock';
import { ListScreen } from '../../../components/ListScreen';
import { Loaded } from '../../../components/Loaded';
import { FreshnessBanner } from '../../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../../components/notice/PriceNotice';
import { Button } from '../../../components/ui/Button';
import { Segments } from '../../../components/ui/Choices';
import { PinnedBar } from '../../../components/ui/PinnedBar';
import { useWords, type Words } from '../../../i18n/useWords';
import { useSignInFirst } from '../../../session/useSignInFirst';
import { useAppDispatch } from '../../../store/hooks';
import { usePrice, useRow } from '../../../store/priceHooks';
import { refreshPrices } from '../../../store/prices';
import { AlarmsButton } from '../AlarmsButton';
import { TrendBones, TrendPanel } from '../chart/TrendPanel';
import { changesNewestFirst } from '../priceTrend';
import { CloseRow } from './CloseRow';
import { DayFigures } from './DayFigures';
import { Equivalents } from './Equivalents';
import { Headline, LateBanner } from './Headline';
import { PinButton } from './PinButton';
import { useChartPoints } from './useChartPoints';
import { useLiveFigures } from './useLiveFigures';

function describeUnit({ t, format }: Words, { id, unitGrams, purityMilli }: BoardRow): string {
  if (unitGrams === null || purityMilli === null) return `${id.toUpperCase()}/TRY`;
  return `${t('common.grams', { grams: format.number(unitGrams) })} · ${t('prices.fineness', { purity: purityMilli })}`;
}

interface PriceDetailProps {
  itemId: ItemId;
  firstCurrency?: Currency;
  pane?: boolean;
}

export function PriceDetail({ itemId, firstCurrency, pane }: PriceDetailProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const signInFirst = useSignInFirst();
  const row = useRow(itemId);
  const item = usePrice(itemId);
  const [wanted, setWanted] = useState(firstCurrency);
  const [range, setRange] = useState<ChartRange>('1D');

  // An ounce priced by hand before there is a dollar rate has a lira price only.
  const currencies: ReturnType<typeof currenciesOf> = item && !item.usd ? ['TRY'] : currenciesOf(itemId);
  const currency = wanted && currencies.includes(wanted) ? wanted : currencies[0];
  const priceKey = { itemId, currency };
  const figures = useLiveFigures(priceKey);
  const points = useChartPoints(priceKey, range, figures);
  const today = useServerClock(istanbulDay);
  const todayPct = figures?.changePct;
  const days = useMemo(
    () =>
      range === '1D'
        ? []
        : changesNewestFirst(points.currentData ?? [], { date: today, changePct: todayPct }),
    [range, points.currentData, today, todayPct],
  );
  const setAlarm = (
    <Button
      small={pane}
      icon="notifications"
      label={t('prices.setAlarm')}
      onPress={() => signInFirst(() => navigation.navigate('AlarmEdit', priceKey))}
      style={pane && { maxWidth: '50%' }}
    />
  );

  return (
    <ListScreen
      pane={pane}
      title={rowName(row, language)}
      eyebrow={describeUnit(words, row)}
      // The tabs float over a pane's foot, so its action is pinned at the top.
      actions={
        <>
          {row.visible && <PinButton itemId={itemId} />}
          {pane ? setAlarm : <AlarmsButton />}
        </>
      }
      band={
        <>
          <Headline key={currency} {...priceKey} figures={figures} />
          {currencies.length > 1 && (
            <Segments
              label={t('prices.currency')}
              options={currencies.map((value) => ({ value, label: value }))}
              value={currency}
              onChange={setWanted}
            />
          )}
        </>
      }
      before={
        <>
          <FreshnessBanner />
          {figures && <LateBanner updatedAt={figures.updatedAt} />}
          <Segments
            label={t('prices.range')}
            options={CHART_RANGES.map((value) => ({
              value,
              label: t(`prices.ranges.${value}.short`),
              spokenLabel: t(`prices.ranges.${value}.long`),
            }))}
            value={range}
            onChange={setRange}
          />
          <Loaded query={points} skeleton={<TrendBones />}>
            {(data) => <TrendPanel key={range} {...priceKey} range={range} points={data} live={figures} />}
          </Loaded>
          {figures && <DayFigures {...priceKey} figures={figures} />}
          <Equivalents {...priceKey} />
          <PriceNotice />
        </>
      }
      items={days}
      keyOf={(day) => day.date}
      gap={0}
      renderItem={(day, index) => (
        <CloseRow {...priceKey} {...day} first={index === 0} last={index === days.length - 1} />
      )}
      onRefresh={() => Promise.all([dispatch(refreshPrices()), points.refetch()])}
      footer={!pane && <PinnedBar>{setAlarm}</PinnedBar>}
    />
  );
}
