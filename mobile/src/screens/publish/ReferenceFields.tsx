import { isDelayed } from '@gold-shop/core/prices/freshness';
import type { Reference } from '@gold-shop/core/prices/pricing';
import { timeOfReference } from '@gold-shop/core/prices/references';
import type { ReactElement } from 'react';
import { useServerClock } from '../../api/serverClock';
import { FollowingField } from '../../components/pricing/FollowingField';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { SwitchRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { hasTypedReferences } from './publishDraft';
import type { PublishForm } from './usePublishForm';

const ROWS = [
  ['xauUsd', 'usdTry'],
  ['xagUsd', 'eurTry'],
] as const;

function ReferenceField({ series, form }: { series: Reference; form: PublishForm }): ReactElement {
  const { t, format } = useWords();
  const { references } = form.draft;
  const [held, typed] = [form.pricing.references[series], references[series]];
  const heldAt = new Date(timeOfReference(held));
  const late = useServerClock((now) => isDelayed(heldAt, now));
  const moment = useServerClock((now) => format.moment(heldAt, now));

  const hint = (): string | undefined => {
    if (!held)
      return series === 'xagUsd' || series === 'hasTry' ? t('publish.references.optional') : undefined;
    if (series === 'hasTry' && typed === null) return t('publish.references.backToFormula');
    if (typed !== undefined) return t('publish.references.standing', { value: format.number(held.value) });
    return late ? t('publish.references.late', { moment }) : moment;
  };
  const mark = typed === undefined ? held && late && 'time-outline' : 'pencil';

  return (
    <FollowingField
      label={t(`publish.series.${series}`)}
      // With two places, "2.650" can only mean thousands.
      places={series === 'xauUsd' || series === 'hasTry' ? 2 : 4}
      typed={typed}
      follows={held?.value}
      onChange={(value) => form.edit({ references: { ...references, [series]: value } })}
      suffix={mark && <Icon name={mark} size={15} tone={typed === undefined ? 'caution' : 'link'} />}
      hint={hint()}
      error={form.errorAt(`references.${series}`)}
    />
  );
}

export function ReferenceFields({ form }: { form: PublishForm }): ReactElement {
  const { t } = useWords();
  const { pricing, draft } = form;
  const feedIsRunning = useServerClock(
    (now) => pricing.lastPublish?.author === 'feed' && !isDelayed(pricing.lastPublish.at, now),
  );

  return (
    <Section eyebrow={t('publish.references.title')}>
      <Ledger>
        <Column gap="md" style={{ padding: SPACE.lg, paddingBottom: SPACE.md }}>
          {ROWS.map((row) => (
            <Row key={row[0]} gap="lg" align="flex-start">
              {row.map((series) => (
                <ReferenceField key={series} series={series} form={form} />
              ))}
            </Row>
          ))}
          <Row gap="lg" align="flex-start">
            <ReferenceField series="hasTry" form={form} />
            <Column grow>
              <Txt variant="note" tone="secondary">
                {t(`publish.references.${form.plan.pricing.references.hasTry ? 'hasTryUsed' : 'hasTryHelp'}`)}
              </Txt>
            </Column>
          </Row>
        </Column>
        {pricing.references.xagUsd && draft.references.xagUsd === undefined && (
          <SwitchRow
            label={t('publish.references.renewSilver')}
            note={t(`publish.references.${form.renewsSilver ? 'silverRenewed' : 'silverLeftOut'}`)}
            value={form.renewsSilver}
            onChange={(renewSilver) => form.edit({ renewSilver })}
          />
        )}
        {Object.keys(draft.references).length > 0 && (
          <Button
            kind="link"
            icon="arrow-undo-outline"
            label={t('publish.references.undo')}
            onPress={() => form.edit({ references: {} })}
          />
        )}
      </Ledger>
      {feedIsRunning && !pricing.feedRefusal && hasTypedReferences(pricing, draft) && (
        <Banner message={t('publish.references.feedWillReplace')} />
      )}
    </Section>
  );
}
