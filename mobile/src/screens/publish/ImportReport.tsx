import { movedMoreThan } from '@gold-shop/core/common/decimal';
import type { Series } from '@gold-shop/core/prices/pricing';
import type { HistoryImportReply } from '@gold-shop/core/files/historyImport';
import { useState, type ReactElement } from 'react';
import { pricingApi } from '../../api/pricing';
import { IconButton } from '../../components/ui/IconButton';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';

const LINES_PER_PAGE = 20;
// Further than this from today's reference, a file more likely holds another series.
const SUSPECT_GAP_PCT = 15;

function SkippedLines({ skipped, skippedLines }: HistoryImportReply): ReactElement {
  const { t, format } = useWords();
  const [start, setStart] = useState(0);
  const end = Math.min(start + LINES_PER_PAGE, skippedLines.length);
  const [from, to, total] = [start + 1, end, skipped].map((figure) => format.number(figure));
  return (
    <Section eyebrow={t('publish.history.skipped')}>
      <Ledger>
        {skippedLines.length > LINES_PER_PAGE && (
          <Row justify="space-between" style={{ padding: SPACE.xs }}>
            <IconButton
              bare
              icon="chevron-back"
              label={t('publish.history.earlierLines')}
              disabled={start === 0}
              onPress={() => setStart(start - LINES_PER_PAGE)}
            />
            <Txt tone="secondary">{`${from}–${to} / ${total}`}</Txt>
            <IconButton
              bare
              icon="chevron-forward"
              label={t('publish.history.laterLines')}
              disabled={end === skippedLines.length}
              onPress={() => setStart(end)}
            />
          </Row>
        )}
        {skippedLines.slice(start, end).map(({ line, reason, text }) => (
          <Column key={line} accessible style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}>
            <Txt variant="value" tone={reason === 'bad_date' || reason === 'bad_number' ? 'down' : 'text'}>
              {t('publish.history.line', { line, reason: t(`publish.history.reasons.${reason}`) })}
            </Txt>
            <Txt variant="note" tone="secondary">
              {text}
            </Txt>
          </Column>
        ))}
      </Ledger>
    </Section>
  );
}

/** What was read from a file, and each line that was not. */
export function ImportReport({
  series,
  report,
}: {
  series: Series;
  report: HistoryImportReply;
}): ReactElement {
  const { t, format } = useWords();
  const current = pricingApi.usePricingInputsQuery().data?.references[series]?.value;
  const { column, imported, skipped, last, low, high } = report;

  return (
    <>
      {!last && <Banner mood="caution" message={t('publish.history.nothingRead')} />}
      {last && current !== undefined && movedMoreThan(last.value, current, SUSPECT_GAP_PCT) && (
        <Banner
          mood="caution"
          title={t('publish.history.suspect.title')}
          message={t('publish.history.suspect.body', {
            last: format.number(last.value),
            name: t(`publish.series.${series}`),
            current: format.number(current),
          })}
        />
      )}
      <Section eyebrow={t('publish.history.read')}>
        <Ledger>
          <ValueRow label={t('publish.history.column')} value={column} />
          <ValueRow label={t('publish.history.days')} value={format.number(imported)} />
          {(['first', 'last'] as const).map((end) => {
            const point = report[end];
            return (
              point && (
                <ValueRow
                  key={end}
                  label={t(`publish.history.${end}`, { date: format.date(point.date, 'long') })}
                  value={format.number(point.value)}
                />
              )
            );
          })}
          {low !== undefined && high !== undefined && (
            <ValueRow
              label={t('publish.history.range')}
              value={`${format.number(low)} – ${format.number(high)}`}
            />
          )}
          <ValueRow label={t('publish.history.skipped')} value={format.number(skipped)} />
        </Ledger>
      </Section>
      {skipped > 0 && <SkippedLines {...report} />}
    </>
  );
}
