import type { ProductImportReply } from '@gold-shop/core/files/productSheet';
import type { ReactElement } from 'react';
import { LineList } from '../../components/files/LineList';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { describeChange, describeWeight } from './sheetWords';

const COUNTS = ['added', 'changed', 'unchanged', 'skipped'] as const;

/** What a spreadsheet will change, or did. */
export function SheetPreview({
  report,
  saved,
}: {
  report: ProductImportReply;
  saved: boolean;
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { added, changed, changes, doubtfulWeights } = report;

  return (
    <>
      {changes.length === 0 && <SpokenBanner message={t('files.products.nothingChanges')} />}
      <Section eyebrow={t('files.products.summary')}>
        <Ledger>
          {COUNTS.filter((count) => count !== 'skipped' || report.skipped > 0).map((count) => (
            <ValueRow
              key={count}
              label={t(`files.products.counts.${count}`)}
              value={format.number(report[count])}
            />
          ))}
        </Ledger>
        {(['ignoredColumns', 'ignoredLines'] as const)
          .filter((ignored) => report[ignored].length > 0)
          .map((ignored) => (
            <Txt key={ignored} variant="note" tone="caution">
              {t(`files.products.${ignored}`, { list: report[ignored].join(', ') })}
            </Txt>
          ))}
      </Section>
      {doubtfulWeights.length > 0 && !saved && (
        <Section eyebrow={t('files.products.weights.title')}>
          <LineList items={doubtfulWeights} describe={(doubt) => describeWeight(words, doubt)} />
        </Section>
      )}
      {changes.length > 0 && (
        <Section eyebrow={t(saved ? 'files.products.didChange' : 'files.products.willChange')}>
          <LineList
            items={changes}
            total={added + changed}
            describe={(change) => describeChange(words, change)}
          />
        </Section>
      )}
    </>
  );
}
