import { linesOnlyIn, NO_TERMS } from '@gold-shop/core/orders/saleCopy';
import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { termsShown } from '../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useTerms } from './useTerms';

function ChangedLines({ kind, lines }: { kind: 'added' | 'removed'; lines: string[] }): ReactNode {
  const { t } = useWords();
  if (lines.length === 0) return null;
  const isNew = kind === 'added';
  return (
    <Panel>
      <Txt variant="eyebrow" tone={isNew ? 'link' : 'secondary'} role="heading">
        {t(`checkout.termsChange.${kind}`)}
      </Txt>
      {lines.map((line, index) => (
        <Txt key={index} variant={isNew ? 'value' : 'body'} tone={isNew ? 'text' : 'secondary'}>
          {line}
        </Txt>
      ))}
    </Panel>
  );
}

/** What differs between the terms that the customer was shown and those of `termsId`. */
export function TermsChangeSheet({
  termsId,
  onClose,
}: {
  termsId: string | null;
  onClose(): void;
}): ReactElement {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const shownId = useAppSelector((state) => state.checkout.shownTermsId);
  // Without the old terms, all of the new ones are shown.
  const before = useTerms(shownId).currentData ?? NO_TERMS;
  const terms = useTerms(termsId);
  return (
    <Sheet
      title={t('checkout.termsChange.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('checkout.termsChange.accept')}
            disabled={!terms.currentData}
            onPress={() => dispatch(termsShown(termsId))}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Txt tone="secondary">{t('checkout.termsChange.body')}</Txt>
      <Loaded query={terms}>
        {(after) => (
          <>
            <ChangedLines kind="added" lines={linesOnlyIn(after, before, language)} />
            <ChangedLines kind="removed" lines={linesOnlyIn(before, after, language)} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
