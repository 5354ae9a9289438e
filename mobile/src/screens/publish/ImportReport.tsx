import type {
  HistoryImportReply,
  HistorySeries,
  Misfit,
  SkippedLine,
} from '@gold-shop/core/files/historyImport';
import type { ReactElement } from 'react';
import { LineList } from '../../components/files/LineList';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords, type Words } from '../../i18n/useWords';

/** A day that is lost by mistake, as opposed to a weekend or a footnote. */
const isFault = ({ reason }: SkippedLine): boolean =>
  ['outlier', 'bad_date', 'bad_number', 'missing_cell'].includes(reason);

export function misfitTexts(
  { t, format }: Words,
  series: HistorySeries,
  misfit: Misfit,
): { title: string; message: string } {
  const { reason, line, value, expected } = misfit;
  const figures = {
    line,
    name: t(`publish.series.${series}`),
    value: format.number(value),
    expected: format.number(expected ?? 0),
  };
  return {
    title: t(`publish.history.misfit.${reason}Title`),
    message: t(`publish.history.misfit.${expected === undefined ? 'unusual' : reason}`, figures),
  };
}

/** What was read from a file, and each line that was not, mistakes first. */
export function ImportReport({
  series,
  report,
}: {
  series: HistorySeries;
  report: HistoryImportReply;
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { column, imported, skipped, skippedLines, last, low, high, misfit } = report;
  const faults = skippedLines.filter(isFault);

  return (
    <>
      {imported === 0 && (
        <SpokenBanner
          mood="caution"
          message={t(last ? 'publish.history.nothingNew' : 'publish.history.nothingRead')}
        />
      )}
      {misfit && <SpokenBanner mood="caution" {...misfitTexts(words, series, misfit)} />}
      {faults.length > 0 && (
        <SpokenBanner
          mood="caution"
          message={t('publish.history.faults', { lines: format.number(faults.length) })}
        />
      )}
      <Section eyebrow={t('publish.history.read')}>
        <Ledger>
          <ValueRow label={t('publish.history.column')} value={column} />
          {(['imported', 'unchanged', 'published'] as const)
            .filter((count) => count === 'imported' || report[count] > 0)
            .map((count) => (
              <ValueRow
                key={count}
                label={t(`publish.history.days.${count}`)}
                value={format.number(report[count])}
              />
            ))}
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
      {skipped > 0 && (
        <Section eyebrow={t('publish.history.skipped')}>
          <LineList
            items={[...faults, ...skippedLines.filter((entry) => !isFault(entry))]}
            total={skipped}
            describe={(entry) => ({
              title: t('files.line', {
                line: entry.line,
                text: t(`publish.history.reasons.${entry.reason}`),
              }),
              notes: [entry.text],
              isFault: isFault(entry),
            })}
          />
        </Section>
      )}
    </>
  );
}
