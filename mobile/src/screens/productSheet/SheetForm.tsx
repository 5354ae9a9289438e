import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { ProductImportQuery, ProductImportReply } from '@gold-shop/core/files/productSheet';
import type { ReactElement } from 'react';
import { filesApi } from '../../api/files';
import { serverNow } from '../../api/serverClock';
import { DownloadButton } from '../../components/files/DownloadButton';
import { FileChoice } from '../../components/files/FileChoice';
import { useFileImport, type FileImport } from '../../components/files/useFileImport';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { LedgerBones } from '../../components/ui/Skeleton';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { PickFile } from '../../platform/filePicker';
import { SheetPreview } from './SheetPreview';
import { SheetRefusal } from './SheetRefusal';
import { describeWeight } from './sheetWords';

function SaveBar({
  report,
  saved,
  busy,
  saveError,
  save,
}: FileImport<ProductImportQuery, ProductImportReply>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { confirm } = usePrompts();
  if (saved && report) {
    const counts = { added: format.number(report.added), changed: format.number(report.changed) };
    return (
      <PinnedBar>
        <SpokenBanner
          mood="up"
          title={t('files.products.saved', counts)}
          message={t('files.products.next')}
        />
      </PinnedBar>
    );
  }

  const askThenSave = async (): Promise<void> => {
    const doubt = report?.doubtfulWeights[0];
    if (!doubt) return save();
    const { title, notes } = describeWeight(words, doubt);
    const question = { title: t('files.products.weights.question'), body: [title, ...notes].join('\n') };
    if (await confirm({ ...question, confirmLabel: t('files.importAnyway') })) save();
  };
  return (
    <PinnedBar note={saveError ? <FailureBanner error={saveError} /> : t('files.products.promise')}>
      <Button
        label={t('files.import')}
        disabled={!report?.changes.length}
        busy={busy === 'saving'}
        onPress={() => void askThenSave()}
      />
    </PinnedBar>
  );
}

export function SheetForm({ frame, pickFile }: { frame: FrameProps; pickFile: PickFile }): ReactElement {
  const { t } = useWords();
  const [importProducts] = filesApi.useImportProductsMutation();
  const job = useFileImport<ProductImportQuery, ProductImportReply>(pickFile, {}, importProducts);
  const { file, query, report, failure, busy, saved } = job;

  return (
    <Screen {...frame} footer={<SaveBar {...job} />}>
      <Section eyebrow={t('files.products.out')}>
        {!file && <Txt tone="secondary">{t('files.products.how')}</Txt>}
        <DownloadButton
          kind="outline"
          label={t('files.products.download')}
          request={() => ({
            url: '/staff/products.csv',
            params: {},
            fileName: t('files.products.fileName', { day: istanbulDay(serverNow()) }),
          })}
        />
      </Section>
      <Section eyebrow={t('files.products.in')}>
        <FileChoice
          name={file?.name}
          help={t('files.products.fileHelp')}
          onPress={() => job.chooseFile({})}
        />
      </Section>
      {busy === 'reading' && <LedgerBones rows={3} />}
      {failure && (
        <SheetRefusal failure={failure} onAnswer={(answer) => job.reread({ ...query, ...answer })} />
      )}
      {report && <SheetPreview report={report} saved={Boolean(saved)} />}
    </Screen>
  );
}
