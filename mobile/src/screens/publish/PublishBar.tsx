import type { ReactElement } from 'react';
import { toFailure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { FieldMessage } from '../../components/ui/FieldFrame';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords, type Words } from '../../i18n/useWords';
import type { Publisher } from './usePublisher';
import type { PublishForm } from './usePublishForm';

/** Says which untouched references go out too, so that none is renewed unawares. */
function summaryOf({ t }: Words, { hasChanges, problems, plan, prices, request }: PublishForm): string {
  if (!hasChanges) return t('publish.bar.unchanged');
  if (problems.length > 0) return t('publish.bar.incomplete');
  const appearing = Math.abs(plan.prices.length - prices.length);
  const changes = new Set(plan.moves.map(({ itemId }) => itemId)).size + appearing;
  const names = request.prefilled?.map((series) => t(`publish.seriesNames.${series}`)).join(', ');
  return [
    t('publish.bar.changes', { changes }),
    request.references ? names && t('publish.bar.alsoRenews', { names }) : t('publish.bar.noReferences'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PublishBarProps {
  form: PublishForm;
  publisher: Publisher;
  onPublish(): void;
}

export function PublishBar({ form, publisher, onPublish }: PublishBarProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const gram = form.plan.prices.find(({ id }) => id === 'gram');
  const conflict = publisher.failure && toFailure(publisher.failure).code === 'record_changed';
  const refused = form.attempted && form.problems.length > 0;
  return (
    <PinnedBar
      label={t('publish.gramSell')}
      figure={gram && format.price(gram.sell, 'gram')}
      note={
        <>
          {conflict ? (
            <SpokenBanner mood="caution" message={t('publish.bar.conflict')} />
          ) : (
            <FailureBanner error={publisher.failure} />
          )}
          <FieldMessage error={refused ? t('publish.bar.fix') : undefined} hint={summaryOf(words, form)} />
        </>
      }
    >
      <Button
        label={t('publish.publish')}
        disabled={!form.hasChanges}
        busy={publisher.busyWith === 'form'}
        onPress={onPublish}
      />
    </PinnedBar>
  );
}
