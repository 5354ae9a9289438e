import { DATE_ORDERS, DECIMAL_MARKS, type HistoryImportQuery } from '@gold-shop/core/files/historyImport';
import type { ReactElement } from 'react';
import type { Failure } from '../../api/failure';
import { FileQuestion, FileRefusal } from '../../components/files/FileRefusal';
import type { Action } from '../../components/ui/Button';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords } from '../../i18n/useWords';

type Answer = Partial<HistoryImportQuery>;

interface ImportRefusalProps {
  failure: Failure;
  onAnswer(answer: Answer): void;
}

/** Why a history file was not read: a question where an answer can settle it, otherwise the cause. */
export function ImportRefusal({ failure, onAnswer }: ImportRefusalProps): ReactElement {
  const { t } = useWords();
  const { code, fileLine: line, value, columns = [] } = failure;
  const example = t('publish.history.ask.example', { line, value });
  const choice = (label: string, answer: Answer): Action => ({ label, onPress: () => onAnswer(answer) });

  if (code === 'file_unreadable' && value) {
    return <SpokenBanner mood="down" message={t('publish.history.notADate', { line, value })} />;
  }
  switch (code) {
    case 'column_unclear':
      return (
        <FileQuestion
          title={t('publish.history.ask.column')}
          message={t('publish.history.ask.columnHelp')}
          answers={columns.map((column) => choice(column, { column }))}
        />
      );
    case 'dates_unclear':
      return (
        <FileQuestion
          title={t('publish.history.ask.dateOrder')}
          message={example}
          answers={DATE_ORDERS.map((dateOrder) =>
            choice(t(`publish.history.ask.${dateOrder}`), { dateOrder }),
          )}
        />
      );
    case 'numbers_unclear':
      return (
        <FileQuestion
          title={t('publish.history.ask.decimalMark')}
          message={example}
          answers={DECIMAL_MARKS.map((decimalMark) =>
            choice(t(`publish.history.ask.${decimalMark}`), { decimalMark }),
          )}
        />
      );
    default:
      return (
        <FileRefusal
          failure={failure}
          tooLarge={t('publish.history.tooLarge')}
          noTable={t('publish.history.noTable')}
          onAnswer={onAnswer}
        />
      );
  }
}
