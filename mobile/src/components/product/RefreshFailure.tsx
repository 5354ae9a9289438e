import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords';
import { selectIsOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { SpokenBanner } from '../ui/SpokenBanner';

interface RefreshFailureProps {
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
  message?: string;
}

/** Says that what is on screen may be out of date. Offline, the freshness banner says so already. */
export function RefreshFailure({ query, message }: RefreshFailureProps): ReactNode {
  const { t } = useWords();
  if (useAppSelector(selectIsOffline) || !query.error) return null;
  return (
    <SpokenBanner mood="down" message={message ?? t('catalogue.refreshFailed')}>
      <Button
        kind="link"
        icon="refresh"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </SpokenBanner>
  );
}
