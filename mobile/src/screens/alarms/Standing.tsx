import type { ReactElement } from 'react';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { AlarmForm } from './useAlarmForm';
import { priceNowText, standingText } from './wording';

/** Pinned over Save, so that price and distance stay in view with the keyboard open. */
export function Standing({ draft, complete, price, isPast }: AlarmForm): ReactElement {
  const words = useWords();
  return (
    <Txt variant="label" tone={isPast ? 'caution' : 'secondary'} align="center">
      {complete ? standingText(words, complete, price) : priceNowText(words, draft, price)}
    </Txt>
  );
}
