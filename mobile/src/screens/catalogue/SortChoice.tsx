import { SORTS, type Sort } from '@gold-shop/core/catalogue/catalogue';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Tile } from '../../components/ui/Choices';
import { Sheet } from '../../components/ui/Sheet';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';

export function SortChoice({ value, onChange }: { value: Sort; onChange(sort: Sort): void }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const [title, label] = [t('catalogue.sort'), t(`catalogue.sorts.${value}`)];
  const choose = (sort: Sort): void => {
    setOpen(false);
    onChange(sort);
  };
  return (
    <>
      <Button
        kind="link"
        icon="swap-vertical"
        label={label}
        spokenLabel={`${title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap="sm" role="radiogroup" aria-label={title}>
            {SORTS.map((sort) => (
              <Tile key={sort} selected={sort === value} onSelect={() => choose(sort)}>
                <Txt variant={sort === value ? 'strong' : 'body'}>{t(`catalogue.sorts.${sort}`)}</Txt>
              </Tile>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
