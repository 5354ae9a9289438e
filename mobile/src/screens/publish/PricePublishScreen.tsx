import type { ItemId } from '@gold-shop/core/prices/items';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { PricingStatus } from '../../components/pricing/PricingStatus';
import { usePricing, type LivePricing } from '../../components/pricing/usePricing';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { ConfirmSheet } from './ConfirmSheet';
import { FeedRefusal } from './FeedRefusal';
import { OverrideList } from './OverrideList';
import { PreviewLedger } from './PreviewLedger';
import { PublishBar } from './PublishBar';
import { ReferenceFields } from './ReferenceFields';
import { usePublisher } from './usePublisher';
import { usePublishForm } from './usePublishForm';

const RELATED = [
  { route: 'BoardRows', texts: 'rows', icon: 'list-outline' },
  { route: 'PriceEdits', texts: 'edits', icon: 'time-outline' },
] as const;

interface EditorProps {
  frame: FrameProps;
  live: LivePricing;
  query: ReturnType<typeof usePricing>;
}

function PricingEditor({ frame, live, query }: EditorProps): ReactElement {
  const { t } = useWords();
  const { confirm, toast } = usePrompts();
  const navigation = useNavigation();
  const form = usePublishForm(live);
  const publisher = usePublisher(query.refetch);
  const [openItems, setOpenItems] = useState<readonly ItemId[]>([]);
  useLeaveGuard(form.hasChanges);

  const publish = (): void => {
    if (form.problems.length > 0) {
      form.markAttempted();
      return setOpenItems(live.pricing.rows.map(({ id }) => id).filter(form.hasProblemIn));
    }
    publisher.send({
      source: 'form',
      request: form.request,
      onConflict: form.markConflictSeen,
      onPublished() {
        form.markPublished();
        setOpenItems([]);
        toast(t('publish.published'));
      },
    });
  };

  const { reconfirmation } = form;
  const reconfirm = async (): Promise<void> => {
    if (!reconfirmation) return;
    // The feed says that the market has moved, and this would sell at the old prices again.
    const question = {
      title: t('publish.resume.title'),
      body: t('publish.resume.body'),
      confirmLabel: t('publish.resume.accept'),
    };
    if (live.pricing.tickRefused && !(await confirm(question))) return;
    const silverLeftOut = live.pricing.references.xagUsd && !form.renewsSilver;
    publisher.send({
      source: 'references',
      request: reconfirmation,
      onPublished() {
        form.edit({ renewSilver: undefined });
        toast(t(silverLeftOut ? 'publish.reconfirmedWithoutSilver' : 'publish.reconfirmed'));
      },
    });
  };

  return (
    <Screen
      {...frame}
      band={
        <PricingStatus {...live}>
          {live.pricing.references.xauUsd && (
            <Button
              small
              icon="checkmark-done"
              label={t('publish.reconfirm')}
              spokenLabel={t('publish.reconfirmReferences')}
              disabled={!reconfirmation}
              busy={publisher.busyWith === 'references'}
              onPress={() => void reconfirm()}
            />
          )}
        </PricingStatus>
      }
      footer={<PublishBar form={form} publisher={publisher} onPublish={publish} />}
    >
      {query.error ? <FailureBanner error={query.error} onRetry={query.refetch} /> : <FreshnessBanner />}
      <TwoColumns
        first={
          <>
            {live.pricing.feedRefusal && <FeedRefusal refusal={live.pricing.feedRefusal} form={form} />}
            <ReferenceFields form={form} />
            <OverrideList form={form} publisher={publisher} />
            <Ledger>
              {RELATED.map(({ route, texts, icon }) => (
                <LinkRow
                  key={route}
                  icon={icon}
                  label={t(`publish.${texts}.title`)}
                  note={t(`publish.${texts}.note`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Ledger>
          </>
        }
        second={<PreviewLedger form={form} openItems={openItems} onOpen={setOpenItems} />}
      />
      <PriceNotice />
      {publisher.question && (
        <ConfirmSheet
          {...publisher.question}
          maxMovePct={live.pricing.maxMovePct}
          busy={publisher.busyWith !== undefined}
        />
      )}
    </Screen>
  );
}

export function PricePublishScreen(): ReactElement {
  const { t } = useWords();
  const query = usePricing();
  const frame: FrameProps = {
    eyebrow: t('common.staff'),
    title: t('publish.title'),
    measure: 'wide',
    onRefresh: query.refetch,
  };
  if (query.currentData) return <PricingEditor frame={frame} live={query.currentData} query={query} />;
  return (
    <Screen {...frame}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
