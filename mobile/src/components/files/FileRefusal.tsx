import type { ReactElement } from 'react';
import type { Failure } from '../../api/failure';
import { useWords } from '../../i18n/useWords';
import { FailureBanner } from '../Loaded';
import type { Action } from '../ui/Button';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { SpokenBanner } from '../ui/SpokenBanner';
import { Column } from '../ui/Stack';

interface FileQuestionProps {
  title: string;
  message: string;
  answers: Action[];
}

export function FileQuestion({ answers, ...texts }: FileQuestionProps): ReactElement {
  return (
    <Column gap="sm">
      <SpokenBanner mood="caution" icon="help-circle-outline" {...texts} />
      <Ledger>
        {answers.map((answer) => (
          <LinkRow key={answer.label} {...answer} />
        ))}
      </Ledger>
    </Column>
  );
}

interface FileRefusalProps {
  failure: Failure;
  /** This import's limits, and what a file that is not its table lacks. */
  tooLarge: string;
  noTable: string;
  /** Without a sheet, the file is only sent again. */
  onAnswer(answer: { sheet?: string }): void;
}

/** The refusals that any uploaded spreadsheet can meet. */
export function FileRefusal({ failure, tooLarge, noTable, onAnswer }: FileRefusalProps): ReactElement {
  const { t } = useWords();
  const { code, fileLine: line, sheets = [] } = failure;
  switch (code) {
    case 'too_large':
      return <SpokenBanner mood="down" message={tooLarge} />;
    case 'file_not_utf8':
      return <SpokenBanner mood="down" message={t('errors.file_not_utf8')} />;
    case 'file_unreadable':
      return <SpokenBanner mood="down" message={line ? t('files.brokenAt', { line }) : noTable} />;
    case 'sheet_unclear':
      return (
        <FileQuestion
          title={t('files.whichSheet')}
          message={t('errors.sheet_unclear')}
          answers={sheets.map((sheet) => ({ label: sheet, onPress: () => onAnswer({ sheet }) }))}
        />
      );
    default:
      return <FailureBanner error={failure} onRetry={() => onAnswer({})} />;
  }
}
