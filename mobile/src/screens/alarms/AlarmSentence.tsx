import type { AlarmCondition } from '@gold-shop/core/api/alarms';
import type { ReactElement } from 'react';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useWatchedPrice } from './useWatchedPrice';
import { distanceText, sentenceText } from './wording';

/** What is about to be saved, and how far the price is from it. */
export function AlarmSentence({ alarm }: { alarm: AlarmCondition }): ReactElement {
  const words = useWords();
  const price = useWatchedPrice(alarm);
  return (
    <Column accessible>
      <Txt variant="label">{sentenceText(words, alarm)}</Txt>
      {price !== undefined && (
        <Txt variant="note" tone="secondary">
          {distanceText(words, alarm, price)}
        </Txt>
      )}
    </Column>
  );
}
