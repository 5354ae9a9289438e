import { isProblem } from '@gold-shop/core/common/problems';
import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { BoardRow } from '@gold-shop/core/prices/items';
import { REFERENCES } from '@gold-shop/core/prices/pricing';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import type { ReactElement } from 'react';
import { useServerClock } from '../../api/serverClock';
import { problemText } from '../../components/failureText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { usePalette } from '../../theme/PaletteContext';
import { concernText } from './concernText';
import type { PublishForm } from './usePublishForm';

type Refusal = NonNullable<Pricing['feedRefusal']>;

const MAX_REASONS = 2;

function reasonsFor(words: Words, { concerns, fields }: Refusal, rows: BoardRow[]): string[] {
  const { t } = words;
  const fieldReasons = fields.map(({ field, problem, limit }) => {
    const key = field.replace('references.', '');
    if (problem === 'unknown') return t('publish.refusal.unknownField', { key });
    const series = REFERENCES.find((name) => name === key);
    const name = series
      ? t(`publish.series.${series}`)
      : key === 'asOf' || key === 'readAt'
        ? t('publish.refusal.time')
        : key;
    return `${name}: ${problemText(words, { problem: isProblem(problem) ? problem : 'invalid', limit })}`;
  });
  const reasons = [...fieldReasons, ...concerns.map((concern) => concernText(words, concern, rows))];
  const more = reasons.length - MAX_REASONS;
  return more > 0 ? [...reasons.slice(0, MAX_REASONS), t('publish.refusal.more', { more })] : reasons;
}

/**
 * Why the feed's latest tick was refused, with a way for a person to take its figures over.
 * It is no alert, which would be read out again with every refused tick.
 */
export function FeedRefusal({ refusal, form }: { refusal: Refusal; form: PublishForm }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { at, silverOnly, references, concerns } = refusal;
  const moment = useServerClock((now) => format.moment(at, now));
  // Publishing makes figures look new, so an old tick is shown but not offered.
  const tooOld = useServerClock((now) =>
    [at, references?.asOf ?? references?.readAt ?? at].some((time) => isDelayed(time, now)),
  );
  const figures = (silverOnly ? (['xagUsd'] as const) : REFERENCES).flatMap((series) => {
    const value = references?.[series];
    return value ? [[series, value] as const] : [];
  });

  return (
    <Panel style={{ backgroundColor: usePalette().cautionWash }}>
      <Row align="flex-start">
        <Icon name="warning-outline" tone="caution" />
        <Column grow>
          <Txt variant="strong" tone="caution" role="heading">
            {t(`publish.refusal.${silverOnly ? 'silverTitle' : 'title'}`)}
          </Txt>
          <Txt variant="note" tone="secondary">
            {[
              moment,
              ...figures.map(([series, value]) => `${t(`publish.series.${series}`)} ${format.number(value)}`),
            ].join(' · ')}
          </Txt>
        </Column>
      </Row>
      <Column gap="xs">
        {reasonsFor(words, refusal, form.pricing.rows).map((reason, index) => (
          <Txt key={index}>{reason}</Txt>
        ))}
      </Column>
      {concerns.length > 0 && (
        <>
          <Txt variant="note" tone="secondary">
            {t(`publish.refusal.${tooOld ? 'tooOld' : 'advice'}`)}
          </Txt>
          {!tooOld && (
            <Button
              small
              label={t('publish.refusal.takeOver')}
              onPress={() =>
                form.edit({ references: { ...form.draft.references, ...Object.fromEntries(figures) } })
              }
            />
          )}
        </>
      )}
    </Panel>
  );
}
