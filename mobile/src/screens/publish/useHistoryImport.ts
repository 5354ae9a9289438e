import type {
  HistoryImportQuery,
  HistoryImportReply,
  HistorySeries,
} from '@gold-shop/core/files/historyImport';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/limits';
import { useState } from 'react';
import { toFailure, type Failure } from '../../api/failure';
import { filesApi } from '../../api/files';
import type { PickFile } from '../../platform/filePicker';

export type Answers = Pick<HistoryImportQuery, 'column' | 'dateOrder' | 'decimalMark'>;

interface Choices {
  series?: HistorySeries;
  /** Without `bytes` it is refused before any upload. */
  file?: { name: string; bytes?: ArrayBuffer; failure?: Failure };
  answers?: Answers;
}

export interface HistoryImport extends Choices {
  /** What the server read in the file. Nothing is written until `save`. */
  report?: HistoryImportReply;
  failure?: Failure;
  reading: boolean;
  saving: boolean;
  saved: boolean;
  saveError?: unknown;
  chooseSeries(series: HistorySeries): void;
  chooseFile(): void;
  /** Replaces the answers given so far, and reads the file again. */
  answer(answers: Answers | undefined): void;
  save(): void;
}

const FILE_TYPES = '.csv,.tsv,.txt,text/csv';

export function useHistoryImport(pickFile: PickFile): HistoryImport {
  const [choices, setChoices] = useState<Choices>({});
  const [read, trial] = filesApi.useImportHistoryMutation();
  const [write, written] = filesApi.useImportHistoryMutation();

  const upload = ({ series, file, answers }: Choices, dryRun: boolean): void => {
    if (series && file?.bytes)
      void (dryRun ? read : write)({ ...answers, series, dryRun, bytes: file.bytes });
  };
  const choose = (next: Choices): void => {
    setChoices(next);
    trial.reset();
    written.reset();
    upload(next, true);
  };
  const chooseFile = async (): Promise<void> => {
    const picked = await pickFile(FILE_TYPES);
    if (!picked) return;
    const content: Omit<NonNullable<Choices['file']>, 'name'> = picked.size > FILE_MAX_BYTES
      ? { failure: { code: 'too_large' } }
      : await picked.arrayBuffer().then(
          (bytes) => ({ bytes }),
          () => ({ failure: { code: 'file_unreadable' } }),
        );
    choose({ series: choices.series, file: { name: picked.name, ...content } });
  };

  return {
    ...choices,
    report: trial.data,
    failure: choices.file?.failure ?? (trial.error && toFailure(trial.error)),
    reading: trial.isLoading,
    saving: written.isLoading,
    saved: written.isSuccess,
    saveError: written.error,
    // A file that has been imported is dropped, so that it is not taken for the next series by a slip.
    chooseSeries: (series) => choose({ series, file: written.isSuccess ? undefined : choices.file }),
    chooseFile: () => void chooseFile(),
    answer: (answers) => choose({ ...choices, answers }),
    save: () => upload(choices, false),
  };
}
