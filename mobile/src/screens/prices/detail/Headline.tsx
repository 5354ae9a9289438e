import type { ReactNode } from 'react';
import { useAge, useLateAlone, useWithZone } from '../../../components/notice/useAge';
import { Banner, Change } from '../../../components/ui/Marks';
import { Bone } from '../../../components/ui/Skeleton';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { useLayout } from '../../../theme/layout';
import { TYPE } from '../../../theme/metrics';
import { BigFigure } from '../BigFigure';
import type { PriceKey, LiveFigures } from '../priceKey';
import { useBoardState } from '../useBoardState';

const CHANGE_PILL_WIDTH = 92;

/** The sell price on the band, with the day's change, the buy price and the time. */
export function Headline({ itemId, currency, figures }: PriceKey & { figures?: LiveFigures }): ReactNode {
  const { t, format } = useWords();
  const { contentWidth } = useLayout();
  const board = useBoardState();
  const moment = useWithZone(useAge(figures?.updatedAt).moment);
  if (board === 'awaited') return <Bone width="65%" height={TYPE.figure.lineHeight} />;
  if (!figures)
    return (
      board === 'known' && (
        <Txt variant="lead" tone="secondary">
          {t('prices.notPublished')}
        </Txt>
      )
    );

  return (
    <Column accessible>
      <Row wrap justify="space-between">
        <BigFigure
          text={format.price(figures.sell, itemId, currency)}
          price={figures.sell}
          room={contentWidth - CHANGE_PILL_WIDTH}
        />
        <Column>
          <Change pill percent={figures.changePct} />
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Txt variant="note" tone="secondary">
          {t('prices.sellAt', { moment })}
        </Txt>
        <Txt variant="note" tone="secondary">
          {`${t('common.sides.buy')} ${format.price(figures.buy, itemId, currency)}`}
        </Txt>
      </Row>
    </Column>
  );
}

/** For a price that is late while the rest of the board is live. */
export function LateBanner({ updatedAt }: { updatedAt: string }): ReactNode {
  const { t } = useWords();
  const { moment } = useAge(updatedAt);
  if (!useLateAlone(updatedAt)) return null;
  return (
    <Banner
      mood="caution"
      icon="time-outline"
      title={t('prices.late')}
      message={t('notice.lastUpdate', { moment })}
    />
  );
}
