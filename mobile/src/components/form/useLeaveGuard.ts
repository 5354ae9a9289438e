import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWords } from '../../i18n/useWords';
import { useUnloadGuard } from '../../platform/unloadGuard';
import { usePrompts } from '../Prompts';
import { useGoBack } from '../useGoBack';

/** Resolves to whether typed text may be lost. For a form that gives way without navigating, as a pane does. */
export function useLeaveQuestion(): () => Promise<boolean> {
  const { t } = useWords();
  const { confirm } = usePrompts();
  return () =>
    confirm({
      title: t('common.leave.title'),
      body: t('common.leave.body'),
      confirmLabel: t('common.leave.confirm'),
      destructive: true,
    });
}

/** Asks before typed text is lost. Returns the way to leave after a save, without the question. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const askToLeave = useLeaveQuestion();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const saved = useRef(false);

  useUnloadGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (saved.current || (await askToLeave())) navigation.dispatch(data.action);
  });

  return () => {
    // Two saves that both succeed leave once.
    if (saved.current) return;
    saved.current = true;
    goBack();
  };
}
