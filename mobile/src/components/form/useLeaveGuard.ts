import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWords } from '../../i18n/useWords';
import { usePrompts } from '../Prompts';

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
  const saved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (saved.current || (await askToLeave())) navigation.dispatch(data.action);
  });

  return () => {
    // A double tap on Save leaves once.
    if (saved.current) return;
    saved.current = true;
    navigation.goBack();
  };
}
