import { HISTORY_SERIES } from '@gold-shop/core/files/historyImport';
import type { ReactElement } from 'react';
import { FailureBanner } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Choices';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { PickFile } from '../../platform/filePicker';
import { ImportRefusal } from './ImportRefusal';
import { ImportReport } from './ImportReport';
import { useHistoryImport, type HistoryImport } from './useHistoryImport';

function ImportBar({ report, saved, saving, saveError, save }: HistoryImport): ReactElement {
  const { t, format } = useWords();
  if (saved && report) {
    return (
      <PinnedBar>
        <Banner
          mood="up"
          title={t('publish.history.saved', { days: format.number(report.imported) })}
          message={t('publish.history.next')}
        />
      </PinnedBar>
    );
  }
  return (
    <PinnedBar note={saveError ? <FailureBanner error={saveError} /> : t('publish.history.promise')}>
      <Button label={t('publish.history.save')} disabled={!report?.imported} busy={saving} onPress={save} />
    </PinnedBar>
  );
}

/** The file is read and shown first, so a wrong series or column is seen before it reaches a chart. */
export function ImportForm({ frame, pickFile }: { frame: FrameProps; pickFile: PickFile }): ReactElement {
  const { t } = useWords();
  const job = useHistoryImport(pickFile);
  const { series, file, answers, report, failure } = job;

  return (
    <Screen {...frame} footer={<ImportBar {...job} />}>
      <Section eyebrow={t('publish.history.series')}>
        <Chips
          label={t('publish.history.series')}
          options={HISTORY_SERIES.map((value) => ({ value, label: t(`publish.series.${value}`) }))}
          value={series}
          onChange={job.chooseSeries}
        />
        <Txt variant="note" tone={file && !series ? 'caution' : 'secondary'}>
          {t(`publish.history.fills.${series ?? 'none'}`)}
        </Txt>
      </Section>
      <Section eyebrow={t('publish.history.file')}>
        <Ledger>
          <LinkRow
            icon={file ? 'document-text-outline' : 'cloud-upload-outline'}
            label={file?.name ?? t('publish.history.chooseFile')}
            note={t(file ? 'publish.history.chooseAnother' : 'publish.history.fileHelp')}
            onPress={job.chooseFile}
          />
        </Ledger>
      </Section>
      {job.reading && <LedgerBones rows={3} />}
      {failure && (
        <ImportRefusal
          failure={failure}
          onAnswer={(more) => job.answer(more ? { ...answers, ...more } : answers)}
        />
      )}
      {series && report && <ImportReport series={series} report={report} />}
      {answers && !job.reading && (
        <Button
          kind="link"
          icon="arrow-undo-outline"
          label={t('publish.history.answerAgain')}
          onPress={() => job.answer(undefined)}
        />
      )}
    </Screen>
  );
}
