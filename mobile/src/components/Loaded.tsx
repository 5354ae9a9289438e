import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { failureText } from '../i18n/failureText';
import { useWords } from '../i18n/useWords';
import { announce } from '../platform/feedback';
import { Button } from './ui/Button';
import { Banner } from './ui/Marks';
import { LedgerBones } from './ui/Skeleton';

/** A failed request, in words, with a way to try again. Nothing while there is no error. */
export function FailureBanner({
  error,
  onRetry,
  children,
}: PropsWithChildren<{ error: unknown; onRetry?(): unknown }>): ReactNode {
  const words = useWords();
  const message = error ? failureText(words, error) : undefined;
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <Banner mood="down" message={message}>
      {onRetry && (
        <Button kind="link" icon="refresh" label={words.t('common.retry')} onPress={() => void onRetry()} />
      )}
      {children}
    </Banner>
  );
}

interface LoadedProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  /** In the shape of what is coming. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query's data, its skeleton or its failure. Data already shown stays when a later refresh fails. */
export function Loaded<Data>({
  query,
  skeleton = <LedgerBones />,
  children,
}: LoadedProps<Data>): ReactElement {
  const error = query.isFetching ? undefined : query.error;
  return (
    <>
      <FailureBanner error={error} onRetry={query.refetch} />
      {query.currentData === undefined ? !error && skeleton : children(query.currentData)}
    </>
  );
}
