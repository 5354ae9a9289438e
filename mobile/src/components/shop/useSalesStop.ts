import { salesStop, type SaleLine, type SalesStop } from '@gold-shop/core/orders/sellability';
import { toFailure } from '../../api/failure';
import { useServerClock } from '../../api/serverClock';
import { useWords, type Words } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';

type AppStop = SalesStop | { reason: 'offline' };

export interface WordedStop {
  reason: AppStop['reason'];
  text: string;
}

function stopText({ t, format }: Words, stop: AppStop): string {
  switch (stop.reason) {
    case 'daily_limit': {
      const limit = t('shop.stopped.limit', { limit: format.lira(stop.limitTry) });
      const ordered = t('shop.stopped.ordered', { sum: format.lira(stop.orderedTry) });
      return stop.orderedTry > 0 ? `${ordered} ${limit}` : limit;
    }
    case 'row_delayed':
      return t('shop.stopped.row_delayed', { name: stop.name });
    case 'no_price':
    case 'under_buy_back':
      return t('errors.under_buy_back', { name: stop.name });
    case 'payments_off':
    case 'sales_paused':
    case 'shop_closed':
    case 'price_moved':
      return t(`errors.${stop.reason}`);
    default:
      return t(`shop.stopped.${stop.reason}`);
  }
}

/**
 * Why these lines cannot be ordered now; undefined while they can.
 * Only the server knows the customer's earlier orders, so pass its `refusal` of a quote or an order.
 */
export function useSalesStop(lines?: readonly SaleLine[], refusal?: unknown): WordedStop | undefined {
  const words = useWords();
  const board = useAppSelector((state) => state.prices.board);
  const offline = useAppSelector((state) => state.prices.connection === 'down');
  const { limitTry, orderedTry = 0 } = refusal ? toFailure(refusal) : {};

  const stopAt = (nowMs: number): AppStop | null => {
    if (offline) return { reason: 'offline' };
    if (!board) return { reason: 'prices_unpublished' };
    const overLimit = limitTry !== undefined && limitTry === board.shop.dailyLimitTry;
    return (
      salesStop(board, nowMs, lines) ?? (overLimit ? { reason: 'daily_limit', limitTry, orderedTry } : null)
    );
  };
  // As text, so that the clock renders again only when the answer changes.
  const stop = JSON.parse(useServerClock((nowMs) => JSON.stringify(stopAt(nowMs)))) as AppStop | null;
  return stop ? { reason: stop.reason, text: stopText(words, stop) } : undefined;
}
