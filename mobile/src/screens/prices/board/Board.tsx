import { ITEM_GROUPS, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { CartButton } from '../../../components/CartButton';
import { FreshnessBanner } from '../../../components/notice/FreshnessBanner';
import { NoticeButton } from '../../../components/notice/NoticeButton';
import { PriceNotice } from '../../../components/notice/PriceNotice';
import { Screen } from '../../../components/Screen';
import { Ledger } from '../../../components/ui/Panel';
import { LedgerBones } from '../../../components/ui/Skeleton';
import { Column } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { useAppDispatch } from '../../../store/hooks';
import { useRows } from '../../../store/priceHooks';
import { refreshPrices } from '../../../store/prices';
import { AlarmsButton } from '../AlarmsButton';
import { BuySellHeading } from '../BuySellLine';
import { useBoardState } from '../useBoardState';
import { GramCard } from './GramCard';
import { PriceRow } from './PriceRow';
import { ShopStatus } from './ShopStatus';

interface BoardProps {
  /** The item whose detail stands beside the board. */
  chosen?: ItemId;
  onOpen(id: ItemId): void;
}

/** It reads no price itself: each row follows its own, so a refresh renders only the rows that changed. */
export function Board({ chosen, onOpen }: BoardProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const board = useBoardState();
  const rows = useRows();

  return (
    <Screen
      title={t('common.tabs.Prices')}
      lead={<ShopStatus />}
      actions={
        <>
          <NoticeButton />
          <AlarmsButton />
          <CartButton />
        </>
      }
      straddle={<GramCard onPress={() => onOpen('gram')} />}
      onRefresh={() => dispatch(refreshPrices())}
    >
      <FreshnessBanner />
      {board !== 'unreachable' &&
        ITEM_GROUPS.map((group) => {
          const ids = rows.filter((row) => row.visible && row.group === group).map(({ id }) => id);
          if (board === 'known' && ids.length === 0) return null;
          return (
            <Column key={group} gap="sm">
              <BuySellHeading title={t(`common.groups.${group}`)} />
              {board === 'awaited' ? (
                <LedgerBones rows={4} />
              ) : (
                <Ledger>
                  {ids.map((id) => (
                    <PriceRow key={id} id={id} chosen={chosen ? chosen === id : undefined} onOpen={onOpen} />
                  ))}
                </Ledger>
              )}
            </Column>
          );
        })}
      <PriceNotice />
    </Screen>
  );
}
