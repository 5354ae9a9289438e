import { ITEM_GROUPS, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement, ReactNode } from 'react';
import { CartButton } from '../../../components/CartButton';
import { FreshnessBanner } from '../../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../../components/notice/PriceNotice';
import { Screen } from '../../../components/Screen';
import { Ledger } from '../../../components/ui/Panel';
import { LedgerBones } from '../../../components/ui/Skeleton';
import { Column } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useRows } from '../../../store/priceHooks';
import { refreshPrices } from '../../../store/prices';
import { AlarmsButton } from '../AlarmsButton';
import { BuySellHeading } from '../BuySellLine';
import { useBoardState } from '../useBoardState';
import type { Opening } from './ChosenMark';
import { GramCard } from './GramCard';
import { MarketTiles } from './MarketTiles';
import { PriceRow } from './PriceRow';
import { ShopStatus } from './ShopStatus';

/** Without `ids`, a skeleton. */
function RowGroup({ title, ids, chosen, onOpen }: Opening & { title: string; ids?: ItemId[] }): ReactNode {
  if (ids?.length === 0) return null;
  return (
    <Column gap="sm">
      <BuySellHeading title={title} />
      {ids ? (
        <Ledger>
          {ids.map((id) => (
            <PriceRow key={id} id={id} chosen={chosen ? chosen === id : undefined} onOpen={onOpen} />
          ))}
        </Ledger>
      ) : (
        <LedgerBones rows={4} />
      )}
    </Column>
  );
}

/** It reads no price itself: each row follows its own, so a tick renders only the rows that changed. */
export function Board(opening: Opening): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const board = useBoardState();
  const rows = useRows().filter((row) => row.visible);
  const pinned = useAppSelector((state) => state.pinnedRows.ids).filter((id) =>
    rows.some((row) => row.id === id),
  );

  return (
    <Screen
      title={t('common.tabs.Prices')}
      lead={<ShopStatus />}
      actions={
        <>
          <AlarmsButton />
          <CartButton />
        </>
      }
      straddle={<GramCard onPress={() => opening.onOpen('gram')} />}
      onRefresh={() => dispatch(refreshPrices())}
    >
      <FreshnessBanner />
      {board !== 'unreachable' && <MarketTiles {...opening} />}
      {board === 'known' && <RowGroup title={t('prices.pinned')} ids={pinned} {...opening} />}
      {board !== 'unreachable' &&
        ITEM_GROUPS.map((group) => (
          <RowGroup
            key={group}
            title={t(`common.groups.${group}`)}
            ids={
              board === 'known' ? rows.filter((row) => row.group === group).map(({ id }) => id) : undefined
            }
            {...opening}
          />
        ))}
      <PriceNotice />
    </Screen>
  );
}
