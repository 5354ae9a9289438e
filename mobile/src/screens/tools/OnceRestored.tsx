import type { PropsWithChildren, ReactNode } from 'react';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRestored } from '../../store/hooks';

/** Keeps the controls away until the saved data is read, since that would replace any edit. */
export function OnceRestored({
  slice,
  children,
}: PropsWithChildren<{ slice: 'calculator' | 'portfolio' }>): ReactNode {
  const { t } = useWords();
  if (useRestored(slice)) return children;
  return (
    <Column gap="sm">
      <LedgerBones rows={2} />
      <Txt variant="note" tone="secondary" align="center">
        {t('tools.restoring')}
      </Txt>
    </Column>
  );
}
