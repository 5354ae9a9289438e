import { SIDES } from '@gold-shop/core/prices/items';
import { PRICE_EDIT_DAYS, type InputChange, type PriceEdit } from '@gold-shop/core/prices/priceEdits';
import type { ReactElement } from 'react';
import { pricingApi } from '../../api/pricing';
import { useServerClock } from '../../api/serverClock';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Tag } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { useRowNames } from '../../store/priceHooks';
import { refreshPrices } from '../../store/prices';
import { SPACE } from '../../theme/metrics';
import { FromTo } from './FromTo';
import { marginParts } from './marginText';

function figureText(words: Words, change: InputChange, end: 'from' | 'to'): string {
  const { t, format } = words;
  if (change.kind === 'margin') {
    const margin = change[end];
    const sides = SIDES.map((side) => marginParts(words, margin, side).join(' ')).join(' / ');
    return margin.roundTo
      ? t('publish.edits.rounded', { sides, step: format.number(margin.roundTo) })
      : sides;
  }
  const figure = change[end];
  if (figure === null) return t('publish.edits.none');
  if (typeof figure === 'number') return format.number(figure);
  return SIDES.map((side) => format.price(figure[side], change.name)).join(' / ');
}

function EditEntry({ edit }: { edit: PriceEdit }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const nameOf = useRowNames();
  const dispatch = useAppDispatch();
  const { confirm, toast } = usePrompts();
  const [withdrawEdit, withdrawal] = pricingApi.useWithdrawEditMutation();
  const { change, replacedAt } = edit;
  const moment = useServerClock((now) => format.moment(edit.at, now));
  const title =
    change.kind === 'reference'
      ? t(`publish.series.${change.name}`)
      : t(`publish.edits.${change.kind}`, { name: nameOf(change.name) });
  const to = figureText(words, change, 'to');

  const withdraw = async (until: string): Promise<void> => {
    const period = { since: format.dateTime(edit.at), until: format.dateTime(until) };
    const agreed = await confirm({
      title: t('publish.edits.question'),
      body: t('publish.edits.consequence', { title, to, ...period }),
      confirmLabel: t('publish.edits.accept'),
      destructive: true,
    });
    if (!agreed || (await withdrawEdit(edit.id)).error) return;
    void dispatch(refreshPrices());
    toast(t('publish.edits.done'));
  };

  return (
    <Column gap="sm" style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}>
      <Row>
        <Column grow accessible>
          <Txt variant="value">{title}</Txt>
          <FromTo from={figureText(words, change, 'from')} to={to} />
          <Txt variant="note" tone="secondary">
            {`${moment} · ${edit.author ?? t('publish.status.formerStaff')}`}
          </Txt>
        </Column>
        {!replacedAt && <Tag mood="up" label={t('publish.edits.inForce')} />}
        {edit.withdrawn && <Tag mood="caution" label={t('publish.edits.withdrawn')} />}
        {replacedAt && !edit.withdrawn && (
          <Button
            small
            kind="outline"
            label={t('publish.edits.withdraw')}
            spokenLabel={`${t('publish.edits.withdraw')}, ${title} ${to}`}
            busy={withdrawal.isLoading}
            onPress={() => void withdraw(replacedAt)}
          />
        )}
      </Row>
      <FailureBanner error={withdrawal.error} />
    </Column>
  );
}

/** What staff have changed lately, with the way to withdraw a typo from the highs, lows and charts. */
export function PriceEditsScreen(): ReactElement {
  const { t } = useWords();
  const edits = pricingApi.usePriceEditsInfiniteQuery();
  return (
    <Screen eyebrow={t('common.staff')} title={t('publish.edits.title')} onRefresh={edits.refetch}>
      <Loaded query={edits}>
        {({ pages }) =>
          pages.flat().length === 0 ? (
            <Empty icon="time-outline" message={t('publish.edits.empty', { days: PRICE_EDIT_DAYS })} />
          ) : (
            <Column gap="md">
              <Txt tone="secondary">{t('publish.edits.help', { days: PRICE_EDIT_DAYS })}</Txt>
              <Ledger>
                {pages.flat().map((edit) => (
                  <EditEntry key={edit.id} edit={edit} />
                ))}
              </Ledger>
              {edits.hasNextPage && (
                <Button
                  kind="outline"
                  label={t('publish.edits.earlier')}
                  busy={edits.isFetchingNextPage}
                  onPress={() => void edits.fetchNextPage()}
                />
              )}
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}
