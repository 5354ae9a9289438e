import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { FormText } from '../../components/form/FormFields';
import { useWords } from '../../i18n/useWords';

export type RowNames = Record<'name' | 'nameEn', string>;

export function RowNameFields<Values extends RowNames, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useWords();
  const field = (name: keyof RowNames) =>
    ({ control, name: name as Path<Values>, label: t(`publish.rows.${name}`), autoCorrect: false }) as const;
  return (
    <>
      <FormText {...field('name')} />
      <FormText {...field('nameEn')} hint={t('publish.rows.nameEnHint')} />
    </>
  );
}
