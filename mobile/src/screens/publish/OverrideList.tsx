import { rowName, SIDES, type BoardRow, type ItemId } from '@gold-shop/core/prices/items';
import { derivePrice, type BuySell } from '@gold-shop/core/prices/pricing';
import { referenceValuesOf } from '@gold-shop/core/prices/references';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import type { ReactElement, ReactNode } from 'react';
import { useServerClock } from '../../api/serverClock';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { CLEARED_OVERRIDE } from './publishDraft';
import type { Publisher } from './usePublisher';
import type { PublishForm } from './usePublishForm';

interface ListProps {
  form: PublishForm;
  publisher: Publisher;
}

function ageText({ t }: Words, ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('publish.overrides.age.now');
  if (hours < 1) return t('publish.overrides.age.minutes', { minutes });
  if (hours < 48) return t('publish.overrides.age.hours', { hours });
  return t('publish.overrides.age.days', { days: Math.floor(hours / 24) });
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible wrap justify="space-between" style={{ rowGap: 0 }}>
      <Txt tone="secondary">{label}</Txt>
      <Txt variant="value">{value}</Txt>
    </Row>
  );
}

function OverrideEntry({
  row,
  override,
  form,
  publisher,
}: ListProps & { row: BoardRow; override: Pricing['overrides'][ItemId] }): ReactElement {
  const { id } = row;
  const words = useWords();
  const { t, format, language } = words;
  const { toast } = usePrompts();
  const { buy, sell, setAt, driftPct, ageing } = override;
  const name = rowName(row, language);
  const age = useServerClock((now) => ageText(words, now - Date.parse(setAt)));
  const formula = derivePrice(row, referenceValuesOf(form.pricing.references), form.pricing.margins[id]);
  const pair = (price: BuySell): string => SIDES.map((side) => format.price(price[side], id)).join(' / ');
  const pending = form.request.overrides?.[id];

  const action = (label: string): Omit<Parameters<typeof Button>[0], 'onPress'> => ({
    label,
    spokenLabel: `${label}, ${name}`,
    small: true,
    kind: 'outline',
    style: { flexGrow: 1 },
  });
  const overrides = { [id]: { buy, sell } };
  const reconfirm = (): void =>
    publisher.send({
      source: id,
      request: { overrides, expected: { overrides } },
      onPublished: () => toast(t('publish.overrides.reconfirmed', { name })),
    });

  return (
    <Column gap="md" style={{ padding: SPACE.lg }}>
      <Column gap="xs">
        <Row accessible wrap justify="space-between">
          <Txt variant="lead">{name}</Txt>
          <Txt variant="note" tone="secondary">
            {age}
          </Txt>
        </Row>
        <Fact label={t('publish.overrides.manual')} value={pair(override)} />
        {formula && <Fact label={t('publish.overrides.formula')} value={pair(formula)} />}
        {driftPct !== null && <Fact label={t('publish.overrides.drift')} value={format.percent(driftPct)} />}
      </Column>
      {pending === undefined ? (
        <>
          {ageing && <Banner mood="caution" message={t('publish.overrides.ageing')} />}
          <Row wrap>
            <Button
              {...action(t('publish.reconfirm'))}
              busy={publisher.busyWith === id}
              onPress={reconfirm}
            />
            <Button
              {...action(t('publish.overrides.clear'))}
              onPress={() => form.editItem(id, { override: CLEARED_OVERRIDE })}
            />
          </Row>
        </>
      ) : (
        <>
          <Banner message={t(`publish.overrides.${pending ? 'willChange' : 'willClear'}`)} />
          <Button
            {...action(t('publish.overrides.keep'))}
            onPress={() => form.editItem(id, { override: undefined })}
          />
        </>
      )}
    </Column>
  );
}

/** The manual prices in force: how old each is, and how far the market has moved under it. */
export function OverrideList(props: ListProps): ReactNode {
  const { t } = useWords();
  const entries = props.form.pricing.rows.flatMap((row) => {
    const override = props.form.pricing.overrides[row.id];
    return override ? <OverrideEntry key={row.id} row={row} override={override} {...props} /> : [];
  });
  if (entries.length === 0) return null;
  return (
    <Section eyebrow={t('publish.overrides.title')}>
      <Ledger>{entries}</Ledger>
    </Section>
  );
}
