import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWords } from '../../i18n/useWords';
import { usePrompts } from '../../providers/Prompts';

/** Asks before typed text is lost. Returns the way to leave after a save, without the question. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useWords();
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const question = {
      title: t('common.leave.title'),
      body: t('common.leave.body'),
      confirmLabel: t('common.leave.confirm'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
