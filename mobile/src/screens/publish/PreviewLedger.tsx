import { ITEM_GROUPS, SIDES, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { ItemEditor } from './ItemEditor';
import { FIGURE_WIDTH, PreviewRow, ROW_PADDING } from './PreviewRow';
import type { PublishForm } from './usePublishForm';

interface PreviewLedgerProps {
  form: PublishForm;
  openItems: readonly ItemId[];
  onOpen(items: ItemId[]): void;
}

/** The board as it would be published, hidden rows too. A row opens on its margins and its manual price. */
export function PreviewLedger({ form, openItems, onOpen }: PreviewLedgerProps): ReactElement {
  const { t } = useWords();
  const columnLabels = (
    <Row gap="xs" aria-hidden style={{ paddingRight: ROW_PADDING }}>
      {SIDES.map((side) => (
        <Txt
          key={side}
          variant="eyebrow"
          tone="secondary"
          align="right"
          style={side === 'sell' && { minWidth: FIGURE_WIDTH }}
        >
          {t(`common.sides.${side}`)}
        </Txt>
      ))}
    </Row>
  );

  return (
    <Column gap="lg">
      <Column>
        <Txt variant="heading" role="heading">
          {t('publish.preview.title')}
        </Txt>
        <Txt variant="note" tone="secondary">
          {t('publish.preview.help')}
        </Txt>
      </Column>
      {ITEM_GROUPS.map((group) => (
        <Section key={group} eyebrow={t(`common.groups.${group}`)} aside={columnLabels}>
          <Ledger>
            {form.pricing.rows
              .filter((row) => row.group === group)
              .map(({ id }) => {
                const open = openItems.includes(id);
                return (
                  <Column key={id}>
                    <PreviewRow id={id} form={form} open={open} onPress={() => onOpen(open ? [] : [id])} />
                    {open && <ItemEditor id={id} form={form} />}
                  </Column>
                );
              })}
          </Ledger>
        </Section>
      ))}
    </Column>
  );
}
