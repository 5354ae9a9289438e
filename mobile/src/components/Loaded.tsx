import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWords } from '../i18n/useWords';
import { failureText } from './failureText';
import { Button } from './ui/Button';
import { LedgerBones } from './ui/Skeleton';
import { SpokenBanner } from './ui/SpokenBanner';
import { useStandingFailure } from './useStandingFailure';

interface FailureBannerProps extends PropsWithChildren {
  error: unknown;
  /** Whether this refusal's own cause is still there; see `useStandingFailure`. */
  causeHolds?: boolean;
  onRetry?(): unknown;
}

/** A failed request, in words, with a way to try again. It goes when its cause does. */
export function FailureBanner({ error, causeHolds, onRetry, children }: FailureBannerProps): ReactNode {
  const words = useWords();
  const standing = useStandingFailure(error, causeHolds);
  // The retry may be the only way on, so its banner stays until the request has been made again.
  if (!(onRetry ? error : standing)) return null;
  return (
    <SpokenBanner mood="down" message={failureText(words, error)}>
      {onRetry && (
        <Button kind="link" icon="refresh" label={words.t('common.retry')} onPress={() => void onRetry()} />
      )}
      {children}
    </SpokenBanner>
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
