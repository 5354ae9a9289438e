import type { ReactElement } from 'react';
import { serverNow } from '../../api/serverClock';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { usePrice } from '../../store/priceHooks';
import { useWatchedPrice, type Watched } from './useWatchedPrice';
import { watchedText } from './wording';

/** The editor's big figure. */
export function LivePrice({ watched }: { watched: Watched }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const item = usePrice(watched.itemId);
  const price = useWatchedPrice(watched);
  if (!item || price === undefined) return <Txt tone="secondary">{t('alarms.unpublished')}</Txt>;
  return (
    <Column accessible>
      <Txt variant="figure">{format.price(price, watched.itemId, watched.currency)}</Txt>
      <Txt variant="note" tone="secondary">
        {`${watchedText(words, watched)} · ${format.moment(item.updatedAt, serverNow())}`}
      </Txt>
    </Column>
  );
}
