import type { ProductImportQuery } from '@gold-shop/core/files/productSheet';
import type { ReactElement } from 'react';
import type { Failure } from '../../api/failure';
import { FileRefusal } from '../../components/files/FileRefusal';
import { LineList } from '../../components/files/LineList';
import { Button } from '../../components/ui/Button';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { describeBadLine, describeChange } from './sheetWords';

interface SheetRefusalProps {
  failure: Failure;
  onAnswer(answer: ProductImportQuery): void;
}

/** Why a product spreadsheet was refused, line by line. */
export function SheetRefusal({ failure, onAnswer }: SheetRefusalProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { code, value, badLines, outdated } = failure;

  if (badLines) {
    return (
      <Column gap="sm">
        <SpokenBanner
          mood="down"
          title={t('files.products.bad.title')}
          message={t('files.products.bad.body')}
        />
        <LineList items={badLines} describe={(fault) => describeBadLine(words, fault)} />
      </Column>
    );
  }
  if (outdated) {
    return (
      <Column gap="sm">
        <SpokenBanner
          mood="caution"
          title={t('files.products.outdated.title')}
          message={t('files.products.outdated.body')}
        >
          <Button
            kind="link"
            label={t('files.products.outdated.skip')}
            onPress={() => onAnswer({ skipOutdated: true })}
          />
        </SpokenBanner>
        <LineList items={outdated} describe={(change) => describeChange(words, change)} />
      </Column>
    );
  }
  if (code === 'column_unclear')
    return <SpokenBanner mood="down" message={t('files.products.headedTwice', { value })} />;
  return (
    <FileRefusal
      failure={failure}
      tooLarge={t('files.products.tooLarge')}
      noTable={t('files.products.noTable')}
      onAnswer={onAnswer}
    />
  );
}
