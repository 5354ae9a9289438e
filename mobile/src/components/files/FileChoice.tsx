import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';

interface FileChoiceProps {
  name: string | undefined;
  /** What kind of file is wanted. */
  help: string;
  onPress(): void;
}

export function FileChoice({ name, help, onPress }: FileChoiceProps): ReactElement {
  const { t } = useWords();
  return (
    <Ledger>
      <LinkRow
        icon={name ? 'document-text-outline' : 'cloud-upload-outline'}
        label={name ?? t('files.chooseFile')}
        note={name ? t('files.chooseAnother') : help}
        onPress={onPress}
      />
    </Ledger>
  );
}
