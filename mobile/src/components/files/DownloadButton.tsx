import type { ComponentProps, ReactElement } from 'react';
import { filesApi, type Download } from '../../api/files';
import { useWords } from '../../i18n/useWords';
import { failureText } from '../failureText';
import { usePrompts } from '../Prompts';
import { Button } from '../ui/Button';

interface DownloadButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'kind'> {
  /** The file to fetch, or nothing if the screen first has an error to show. */
  request(): Download | Promise<Download | undefined>;
}

/** Saves a spreadsheet with its headings in the app's language. */
export function DownloadButton({ request, ...button }: DownloadButtonProps): ReactElement {
  const words = useWords();
  const { toast } = usePrompts();
  const [download, { isLoading }] = filesApi.useDownloadMutation();

  const save = async (): Promise<void> => {
    const wanted = await request();
    if (!wanted) return;
    const { error } = await download({ ...wanted, params: { ...wanted.params, language: words.language } });
    if (error) toast(failureText(words, error), { failed: true });
    else toast(words.t('files.downloaded', { name: wanted.fileName }));
  };
  return <Button {...button} icon="download-outline" busy={isLoading} onPress={() => void save()} />;
}
