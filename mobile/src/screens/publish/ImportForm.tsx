import {
  HISTORY_SERIES,
  type HistoryImportQuery,
  type HistoryImportReply,
} from '@gold-shop/core/files/historyImport';
import type { ReactElement } from 'react';
import { filesApi } from '../../api/files';
import { FileChoice } from '../../components/files/FileChoice';
import { useFileImport, type FileImport } from '../../components/files/useFileImport';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Choices';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { LedgerBones } from '../../components/ui/Skeleton';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { PickFile } from '../../platform/filePicker';
import { ImportedSeriesList } from './ImportedSeriesList';
import { ImportRefusal } from './ImportRefusal';
import { ImportReport, misfitTexts } from './ImportReport';

type Query = Partial<HistoryImportQuery>;

function ImportBar({
  query: { series },
  report,
  saved,
  busy,
  saveError,
  save,
}: FileImport<Query, HistoryImportReply>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { confirm } = usePrompts();
  if (saved && report) {
    return (
      <PinnedBar>
        <SpokenBanner
          mood="up"
          title={t('publish.history.saved', { days: format.number(report.imported) })}
          message={t('publish.history.next')}
        />
      </PinnedBar>
    );
  }

  const askThenSave = async (): Promise<void> => {
    if (!report?.misfit || !series) return save();
    const { title, message } = misfitTexts(words, series, report.misfit);
    if (await confirm({ title, body: message, confirmLabel: t('files.importAnyway') }))
      save({ confirm: true });
  };
  return (
    <PinnedBar note={saveError ? <FailureBanner error={saveError} /> : t('publish.history.promise')}>
      <Button
        label={t('files.import')}
        disabled={!report?.imported}
        busy={busy === 'saving'}
        onPress={() => void askThenSave()}
      />
    </PinnedBar>
  );
}

/** The file is read and shown first, so a wrong series or column is seen before it reaches a chart. */
export function ImportForm({ frame, pickFile }: { frame: FrameProps; pickFile: PickFile }): ReactElement {
  const { t } = useWords();
  const [importHistory] = filesApi.useImportHistoryMutation();
  const job = useFileImport<Query, HistoryImportReply>(
    pickFile,
    {},
    ({ series, ...request }) => series && importHistory({ series, ...request }),
  );
  const { file, query, report, failure, busy } = job;
  const { series, ...answers } = query;

  return (
    <Screen {...frame} footer={<ImportBar {...job} />}>
      <Section eyebrow={t('publish.history.series')}>
        <Chips
          label={t('publish.history.series')}
          options={HISTORY_SERIES.map((value) => ({ value, label: t(`publish.series.${value}`) }))}
          value={series}
          onChange={(chosen) => job.reread({ series: chosen })}
        />
        <Txt variant="note" tone={file && !series ? 'caution' : 'secondary'}>
          {t(`publish.history.fills.${series ?? 'none'}`)}
        </Txt>
      </Section>
      <Section eyebrow={t('publish.history.file')}>
        <FileChoice
          name={file?.name}
          help={t('publish.history.fileHelp')}
          onPress={() => job.chooseFile({ series })}
        />
      </Section>
      {busy === 'reading' && <LedgerBones rows={3} />}
      {failure && (
        <ImportRefusal failure={failure} onAnswer={(answer) => job.reread({ ...query, ...answer })} />
      )}
      {series && report && <ImportReport series={series} report={report} />}
      {Object.keys(answers).length > 0 && !busy && !job.saved && (
        <Button
          kind="link"
          icon="arrow-undo-outline"
          label={t('publish.history.answerAgain')}
          onPress={() => job.reread({ series })}
        />
      )}
      <ImportedSeriesList onRemoved={(removed) => removed === series && job.reread(query)} />
    </Screen>
  );
}
