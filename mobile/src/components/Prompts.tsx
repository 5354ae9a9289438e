import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useWords } from '../i18n/useWords';
import { announce } from '../platform/feedback';
import { onWriteFailure } from '../store/deviceStorage';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { Toast, type ToastMessage } from './ui/Toast';
import { Txt } from './ui/Txt';

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Prompts {
  /** Close any other sheet first: iOS shows one modal at a time. */
  confirm(question: Question): Promise<boolean>;
  toast(text: string, options?: Omit<ToastMessage, 'text'>): void;
}

const TOAST_MS = { plain: 3000, withAction: 6000 };
const PromptsContext = createContext<Prompts | null>(null);

export function usePrompts(): Prompts {
  const prompts = useContext(PromptsContext);
  if (!prompts) throw new Error('usePrompts needs PromptsProvider');
  return prompts;
}

export function PromptsProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useWords();
  const [question, setQuestion] = useState<Question & { resolve(agreed: boolean): void }>();
  const [message, setMessage] = useState<ToastMessage>();
  const prompts = useMemo<Prompts>(
    () => ({
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
      toast: (text, options) => setMessage({ text, ...options }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    announce(message.text);
    const timer = setTimeout(
      () => setMessage(undefined),
      message.action ? TOAST_MS.withAction : TOAST_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [message]);

  useEffect(
    () => onWriteFailure(() => prompts.toast(t('common.storageFailed'), { failed: true })),
    [prompts, t],
  );

  const answer = (agreed: boolean) => (): void => {
    setQuestion(undefined);
    question?.resolve(agreed);
  };

  return (
    <PromptsContext value={prompts}>
      {children}
      {message && <Toast message={message} onDone={() => setMessage(undefined)} />}
      {question && (
        <Sheet
          title={question.title}
          onClose={answer(false)}
          actions={
            <>
              <Button
                kind={question.destructive ? 'danger' : 'fill'}
                label={question.confirmLabel}
                onPress={answer(true)}
              />
              <Button
                kind="outline"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={answer(false)}
              />
            </>
          }
        >
          <Txt tone="secondary">{question.body}</Txt>
        </Sheet>
      )}
    </PromptsContext>
  );
}
