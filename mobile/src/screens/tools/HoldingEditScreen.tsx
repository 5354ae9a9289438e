import { pricePlaces, rowName, rowOf } from '@gold-shop/core/prices/items';
import { holdingSchemaFor, type Holding } from '@gold-shop/core/tools/holding';
import { valueHolding } from '@gold-shop/core/tools/portfolio';
import { unitOf } from '@gold-shop/core/tools/quantities';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormNumber } from '../../components/form/FormFields';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { randomId } from '../../platform/randomId';
import type { RouteProps } from '../../routes';
import { useAppDispatch, useAppSelector, useRestored } from '../../store/hooks';
import { holdingRemoved, holdingSaved } from '../../store/portfolio';
import { useRows } from '../../store/priceHooks';
import { quantityText } from './figureTexts';
import { ItemField, quantityField } from './ItemFields';
import { OnceRestored } from './OnceRestored';
import { usePriceList } from './toolPrices';
import { ValuationLedger } from './ValuationLedger';

type HoldingValues = Pick<Holding, 'itemId' | 'unitCost'> & { qty: number | null };

const BLANK: HoldingValues = { itemId: 'gram', qty: null, unitCost: null };

function HoldingForm({ saved }: { saved?: Holding }): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const prices = usePriceList();
  const rows = useRows();
  const holdingSchema = holdingSchemaFor(rows);
  // One id for the form's life, so that a double tap on Save adds one holding.
  const [id] = useState(() => saved?.id ?? randomId());
  const { control, formState, handleSubmit } = useSchemaForm(holdingSchema, saved ?? BLANK);
  const leave = useLeaveGuard(formState.isDirty);
  const { value: itemId, onChange: chooseItem } = useController({
    control,
    name: 'itemId',
    rules: { deps: ['qty', 'unitCost'] },
  }).field;
  const { data: draft } = holdingSchema.safeParse(useWatch({ control }));
  const valuation = draft && valueHolding({ ...draft, id }, prices);

  const save = handleSubmit((input) => {
    dispatch(holdingSaved({ id, ...input }));
    leave();
  });
  const remove = async (holding: Holding): Promise<void> => {
    const row = rowOf(rows, holding.itemId);
    const agreed = await confirm({
      title: t('tools.holding.removeTitle'),
      body: t('tools.holding.removeBody', {
        item: rowName(row, language),
        qty: quantityText(words, row, holding.qty),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    leave();
    dispatch(holdingRemoved(id));
  };

  return (
    <Screen
      eyebrow={t('tools.names.portfolio')}
      title={t(saved ? 'tools.holding.edit' : 'tools.portfolio.add')}
      footer={
        <PinnedBar>
          <Button label={t('common.save')} onPress={save} />
        </PinnedBar>
      }
    >
      <FreshnessBanner />
      <Column gap="xs">
        <ItemField value={itemId} onChange={chooseItem} />
        <FormNumber control={control} name="qty" {...quantityField(words, rowOf(rows, itemId))} />
        <FormNumber
          control={control}
          name="unitCost"
          label={t(`tools.holding.unitCost.${unitOf(rowOf(rows, itemId))}`)}
          hint={t('tools.holding.costHint')}
          places={pricePlaces(itemId)}
          suffix="₺"
        />
      </Column>
      {valuation && <ValuationLedger {...valuation} />}
      <PriceNotice />
      {saved && (
        <Button
          small
          kind="danger"
          icon="trash-outline"
          label={t('tools.holding.remove')}
          onPress={() => void remove(saved)}
        />
      )}
    </Screen>
  );
}

export function HoldingEditScreen({ route }: RouteProps<'HoldingEdit'>): ReactElement {
  const { t } = useWords();
  const wanted = route.params?.holdingId;
  const restored = useRestored('portfolio');
  const saved = useAppSelector((state) => state.portfolio.holdings.find(({ id }) => id === wanted));
  if (restored && (saved || !wanted)) return <HoldingForm key={wanted} saved={saved} />;
  return (
    <Screen title={t('tools.names.portfolio')}>
      <OnceRestored slice="portfolio">
        <Empty icon="wallet-outline" message={t('errors.not_found')} />
      </OnceRestored>
    </Screen>
  );
}
