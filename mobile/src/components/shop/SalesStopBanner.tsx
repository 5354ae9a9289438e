import type { ReactNode } from 'react';
import { Banner } from '../ui/Marks';
import { Txt } from '../ui/Txt';
import { ContactButtons } from './ContactButtons';
import { useOpeningText } from './useOpeningText';
import type { WordedStop } from './useSalesStop';

/** Why nothing can be ordered, and how to reach the shop instead. Nothing without a `stop`. */
export function SalesStopBanner({
  stop,
  chatText,
}: {
  stop: WordedStop | undefined;
  chatText?: string;
}): ReactNode {
  const opening = useOpeningText();
  if (!stop) return null;
  return (
    <Banner mood="caution" icon="pause-circle-outline" message={stop.text}>
      {stop.reason === 'shop_closed' && opening?.open === false && <Txt variant="strong">{opening.next}</Txt>}
      <ContactButtons asLinks message={chatText} />
    </Banner>
  );
}
