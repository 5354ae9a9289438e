import { FILE_MAX_BYTES } from '@gold-shop/core/files/uploads';
import { useRef, useState } from 'react';
import { toFailure, type Failure } from '../../api/failure';
import type { Upload } from '../../api/files';
import type { PickedFile, PickFile } from '../../platform/filePicker';

type ChosenFile = { name: string } & ({ bytes: ArrayBuffer } | { failure: Failure });

interface Progress<Query, Reply> {
  file?: ChosenFile;
  query: Query;
  busy?: 'reading' | 'saving';
  /** What the file would do. Nothing is written until `save`. */
  report?: Reply;
  /** Why the file was not read. */
  failure?: Failure;
  saved?: boolean;
  saveError?: unknown;
}

export interface FileImport<Query, Reply> extends Progress<Query, Reply> {
  chooseFile(query: Query): void;
  /** Reads the file again with another query. One that has been imported is dropped instead. */
  reread(query: Query): void;
  save(more?: Query): void;
}

const FILE_TYPES = '.csv,.tsv,.txt,.xlsx,text/csv';

async function load(picked: PickedFile): Promise<ChosenFile> {
  const { name, size } = picked;
  if (size > FILE_MAX_BYTES) return { name, failure: { code: 'too_large' } };
  try {
    return { name, bytes: await picked.arrayBuffer() };
  } catch {
    return { name, failure: { code: 'file_unreadable' } };
  }
}

/** Choose a file, see what it would do, then import it. `upload` returns nothing while the query is incomplete. */
export function useFileImport<Query extends object, Reply>(
  pickFile: PickFile,
  firstQuery: Query,
  upload: (request: Upload<Query>) => Promise<{ data?: Reply; error?: unknown }> | undefined,
): FileImport<Query, Reply> {
  const [progress, setProgress] = useState<Progress<Query, Reply>>({ query: firstQuery });
  const latest = useRef<unknown>(undefined);

  const send = async (file: ChosenFile | undefined, query: Query, toSave?: Query): Promise<void> => {
    const request =
      file && 'bytes' in file
        ? upload({ ...query, ...toSave, bytes: file.bytes, dryRun: !toSave })
        : undefined;
    latest.current = request;
    if (!request)
      return setProgress({ file, query, failure: file && 'failure' in file ? file.failure : undefined });

    const shown = { file, query, report: toSave && progress.report };
    setProgress({ ...shown, busy: toSave ? 'saving' : 'reading' });
    const { data, error } = await request;
    if (latest.current !== request) return;
    if (data) return setProgress({ file, query, report: data, saved: Boolean(toSave) });
    const failure = toFailure(error);
    // A sale or an order since the preview can make the file's own lines wrong.
    const previewStands = toSave && !failure.badLines && !failure.outdated;
    setProgress(previewStands ? { ...shown, saveError: error } : { file, query, failure });
  };

  const chooseFile = async (query: Query): Promise<void> => {
    const picked = await pickFile(FILE_TYPES);
    if (picked) await send(await load(picked), query);
  };

  return {
    ...progress,
    chooseFile: (query) => void chooseFile(query),
    reread: (query) => void send(progress.saved ? undefined : progress.file, query),
    save: (more = progress.query) => void send(progress.file, progress.query, more),
  };
}
