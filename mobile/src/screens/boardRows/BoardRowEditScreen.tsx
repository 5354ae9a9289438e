import type { BoardRow } from '@gold-shop/core/prices/items';
import { isFixedRow, rowChangeSchema } from '@gold-shop/core/prices/ownRows';
import type { ReactElement } from 'react';
import { pricingApi } from '../../api/pricing';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { usePricing } from '../../components/pricing/usePricing';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { NewRowForm } from './NewRowForm';
import { RowNameFields } from './RowNameFields';

function RenameForm({ frame, row }: { frame: FrameProps; row: BoardRow }): ReactElement {
  const { t } = useWords();
  const form = useSchemaForm(rowChangeSchema, { name: row.name, nameEn: row.nameEn ?? '' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [changeRow, saving] = pricingApi.useChangeRowMutation();

  const save = form.handleSubmit(async (names) => {
    const { error } = await changeRow({ id: row.id, ...names });
    if (error) showRefusedFields(form, error);
    else leave();
  });

  return (
    <Screen
      {...frame}
      footer={
        <PinnedBar note={<FailureBanner error={saving.error} />}>
          <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={save} />
        </PinnedBar>
      }
    >
      <Column gap="sm">
        <RowNameFields control={form.control} />
      </Column>
    </Screen>
  );
}

export function BoardRowEditScreen({ route }: RouteProps<'BoardRowEdit'>): ReactElement {
  const { t } = useWords();
  const itemId = route.params?.itemId;
  const query = usePricing();
  const pricing = query.currentData?.pricing;
  const frame = {
    eyebrow: t('publish.rows.title'),
    title: t(itemId ? 'publish.rows.rename' : 'publish.rows.add'),
  };

  if (pricing && !itemId) return <NewRowForm frame={frame} pricing={pricing} />;
  const row = pricing?.rows.find(({ id }) => id === itemId);
  if (row && !isFixedRow(row.id)) return <RenameForm key={row.id} frame={frame} row={row} />;
  return (
    <Screen {...frame}>
      <Loaded query={query}>
        {() => <Empty icon="list-outline" message={t(row ? 'errors.row_fixed' : 'errors.not_found')} />}
      </Loaded>
    </Screen>
  );
}
