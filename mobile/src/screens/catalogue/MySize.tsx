import type { ReactNode } from 'react';
import { mmText } from '../../components/product/productWords';
import { useLeastSize, useMySize } from '../../components/product/useMySize';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useRestored } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences';

interface MySizeProps {
  candidateMm?: number;
  /** The least diameter that fits, where the guide has measured it. */
  neededMm?: number;
}

/** The remembered size with a way to clear it, and an offer to remember `candidateMm`. */
export function MySize({ candidateMm, neededMm = candidateMm }: MySizeProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const mySizeMm = useMySize();
  const leastMm = useLeastSize();
  const offersSaving = candidateMm !== undefined && (candidateMm !== mySizeMm || neededMm !== leastMm);
  if (!useRestored('preferences') || (mySizeMm === null && !offersSaving)) return null;

  const remember = (mm: number | null, myLeastMm: number | null = null): void =>
    void dispatch(preferencesChanged({ mySizeMm: mm, myLeastMm }));
  const save = (mm: number): void => {
    remember(mm, neededMm);
    toast(t('catalogue.sizes.savedMine'));
  };
  const clear = (): void => {
    remember(null);
    toast(t('catalogue.sizes.clearedMine'), {
      action: { label: t('catalogue.undo'), onPress: () => remember(mySizeMm, leastMm) },
    });
  };

  return (
    <Column>
      {offersSaving && (
        <Button
          kind="link"
          icon="bookmark-outline"
          label={t('catalogue.sizes.saveMine', { size: mmText(words, candidateMm) })}
          onPress={() => save(candidateMm)}
          style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
        />
      )}
      {mySizeMm !== null && (
        <Row wrap justify="space-between">
          <Txt variant="value">{t('catalogue.sizes.mineIs', { size: mmText(words, mySizeMm) })}</Txt>
          <Button kind="link" label={t('catalogue.sizes.clearMine')} onPress={clear} />
        </Row>
      )}
    </Column>
  );
}
