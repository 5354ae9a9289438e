import { ITEM_GROUPS, rowName, type BoardRow } from '@gold-shop/core/prices/items';
import { isFixedRow, MAX_BOARD_ROWS, type RowChange } from '@gold-shop/core/prices/ownRows';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pricingApi } from '../../api/pricing';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { usePricing } from '../../components/pricing/usePricing';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Toggle } from '../../components/ui/LedgerRows';
import { Tag } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';

function RowTitle({ row }: { row: BoardRow }): ReactElement {
  const { t, format, language } = useWords();
  const { group, unitGrams, purityMilli: purity, visible } = row;
  const facts =
    group !== 'fx_metal' && unitGrams && t('publish.rows.facts', { grams: format.number(unitGrams), purity });
  const note = visible ? facts : t('publish.preview.tags.hidden');
  return (
    <>
      <Txt variant="value" tone={visible ? 'text' : 'secondary'}>
        {rowName(row, language)}
      </Txt>
      {note ? (
        <Txt variant="note" tone="secondary">
          {note}
        </Txt>
      ) : null}
    </>
  );
}

interface RowEntryProps {
  row: BoardRow;
  /** Its neighbours in the group. */
  up?: BoardRow;
  down?: BoardRow;
  onChange(change: RowChange): void;
}

function RowEntry({ row, onChange, ...neighbours }: RowEntryProps): ReactElement {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const name = rowName(row, language);
  if (isFixedRow(row.id)) {
    return (
      <Row accessible style={styles.entry}>
        <Column style={styles.title}>
          <RowTitle row={row} />
        </Column>
        <Column>
          <Tag mood="link" label={t('publish.rows.fixed')} />
        </Column>
      </Row>
    );
  }
  return (
    <Row style={styles.entry}>
      <Touch onPress={() => navigation.navigate('BoardRowEdit', { itemId: row.id })} style={styles.title}>
        <RowTitle row={row} />
      </Touch>
      {(['up', 'down'] as const).map((way) => (
        <IconButton
          key={way}
          bare
          repeatable
          icon={`arrow-${way}`}
          tone="link"
          label={`${t(`publish.rows.${way}`)}, ${name}`}
          disabled={!neighbours[way]}
          onPress={() => onChange({ position: neighbours[way]?.position })}
        />
      ))}
      <Toggle
        label={`${t('publish.rows.visible')}, ${name}`}
        value={row.visible}
        onChange={(visible) => onChange({ visible })}
      />
    </Row>
  );
}

/** The board's rows by group. Each move and switch is saved at once. */
export function BoardRowsScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = usePricing();
  const [changeRow, changing] = pricingApi.useChangeRowMutation();
  const full = (query.currentData?.pricing.rows.length ?? 0) >= MAX_BOARD_ROWS;

  return (
    <Screen
      eyebrow={t('common.staff')}
      title={t('publish.rows.title')}
      onRefresh={query.refetch}
      footer={
        <PinnedBar
          note={changing.error ? <FailureBanner error={changing.error} /> : full && t('errors.row_limit')}
        >
          <Button
            icon="add"
            label={t('publish.rows.add')}
            disabled={full}
            onPress={() => navigation.navigate('BoardRowEdit')}
          />
        </PinnedBar>
      }
    >
      <Txt tone="secondary">{t('publish.rows.help')}</Txt>
      <Loaded query={query}>
        {({ pricing }) =>
          ITEM_GROUPS.map((group) => (
            <Section key={group} eyebrow={t(`common.groups.${group}`)}>
              <Ledger>
                {pricing.rows
                  .filter((row) => row.group === group)
                  .map((row, index, rows) => (
                    <RowEntry
                      key={row.id}
                      row={row}
                      up={rows[index - 1]}
                      down={rows[index + 1]}
                      onChange={(change) => void changeRow({ id: row.id, ...change })}
                    />
                  ))}
              </Ledger>
            </Section>
          ))
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 0, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: SPACE.xs },
});
