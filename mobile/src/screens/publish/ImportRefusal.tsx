import type { ReactElement } from 'react';
import type { Failure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Column } from '../../components/ui/Stack';
import { useWords, type Words } from '../../i18n/useWords';
import type { Answers } from './useHistoryImport';

interface Question {
  title: string;
  choices: { label: string; answer: Answers }[];
}

function questionFor({ t }: Words, { code, columns = [] }: Failure): Question | undefined {
  switch (code) {
    case 'column_unclear':
      return {
        title: t('publish.history.ask.column'),
        choices: columns.map((column) => ({ label: column, answer: { column } })),
      };
    case 'dates_unclear':
      return {
        title: t('publish.history.ask.dateOrder'),
        choices: (['dmy', 'mdy'] as const).map((dateOrder) => ({
          label: t(`publish.history.ask.${dateOrder}`),
          answer: { dateOrder },
        })),
      };
    case 'numbers_unclear':
      return {
        title: t('publish.history.ask.decimalMark'),
        choices: (['comma', 'point'] as const).map((decimalMark) => ({
          label: t(`publish.history.ask.${decimalMark}`),
          answer: { decimalMark },
        })),
      };
    default:
      return undefined;
  }
}

interface ImportRefusalProps {
  failure: Failure;
  /** Without an answer, the file is only sent again. */
  onAnswer(answer?: Answers): void;
}

/** Why a file was not read: a question where an answer can settle it, otherwise the cause. */
export function ImportRefusal({ failure, onAnswer }: ImportRefusalProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { code, fileLine: line, value } = failure;
  if (code === 'too_large') return <Banner mood="down" message={t('publish.history.tooLarge')} />;
  if (code === 'file_unreadable') {
    return (
      <Banner
        mood="down"
        message={t(line ? 'publish.history.brokenAt' : 'errors.file_unreadable', { line })}
      />
    );
  }

  const question = questionFor(words, failure);
  if (!question) return <FailureBanner error={failure} onRetry={() => onAnswer()} />;
  return (
    <Column gap="sm">
      <Banner
        mood="caution"
        icon="help-circle-outline"
        title={question.title}
        message={
          value ? t('publish.history.ask.example', { line, value }) : t('publish.history.ask.columnHelp')
        }
      />
      <Ledger>
        {question.choices.map(({ label, answer }) => (
          <LinkRow key={label} label={label} onPress={() => onAnswer(answer)} />
        ))}
      </Ledger>
    </Column>
  );
}
