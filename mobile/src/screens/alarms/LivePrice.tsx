import type { ReactElement } from 'react';
import { serverNow } from '../../api/serverClock';
import { FittedFigure } from '../../components/ui/FittedFigure';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { usePrice, useRowNames } from '../../store/priceHooks';
import { useLayout } from '../../theme/layout';
import { useWatchedPrice, type Watched } from './useWatchedPrice';
import { watchedText } from './wording';

/** The editor's big figure. */
export function LivePrice({ watched }: { watched: Watched }): ReactElement {
  const words = useWords();
  const nameOf = useRowNames();
  const { t, format } = words;
  const { contentWidth } = useLayout();
  const item = usePrice(watched.itemId);
  const price = useWatchedPrice(watched);
  if (!item || price === undefined) return <Txt tone="secondary">{t('alarms.unpublished')}</Txt>;
  return (
    <Column accessible>
      <FittedFigure text={format.price(price, watched.itemId, watched.currency)} room={contentWidth} />
      <Txt variant="note" tone="secondary">
        {`${watchedText(words, watched, nameOf(watched.itemId))} · ${format.moment(item.updatedAt, serverNow())}`}
      </Txt>
    </Column>
  );
}
