import { countPieces } from '@gold-shop/core/orders/cartRules';
import { isToPack } from '@gold-shop/core/orders/orderStatus';
import type { Order, SoldLine } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { weightAndCarat } from '../../components/order/orderText';
import { sizeText } from '../../components/product/productWords';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

function PackingLine({ line }: { line: SoldLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { linkWash } = usePalette();
  const mm = line.innerDiameterMm;
  return (
    <Column accessible gap="md" style={styles.line}>
      <Row gap="md">
        <Txt variant="heading">{format.number(line.qty)} ×</Txt>
        <Column grow>
          <Txt variant="lead">{line.name}</Txt>
          <Txt variant="note" tone="secondary">
            {line.code ? `${line.code} · ` : ''}
            {weightAndCarat(words, line)} ·{' '}
            {t('orders.admin.unitPrice', { price: format.lira(line.unitPrice) })}
          </Txt>
        </Column>
      </Row>
      {mm !== null && (
        <Row wrap gap="xs" justify="space-between" style={[styles.size, { backgroundColor: linkWash }]}>
          <Txt variant="eyebrow" tone="link">
            {t('orders.admin.innerDiameter')}
          </Txt>
          <Txt variant="heading" tone="link">
            {sizeText(words, mm)}
          </Txt>
        </Row>
      )}
    </Column>
  );
}

/** What goes in the parcel, with quantity and size large enough to read from across the counter. */
export function PackingList({ order: { lines, status } }: { order: Order }): ReactElement {
  const { t, format } = useWords();
  const pieces = format.number(countPieces(lines));
  return (
    <Section
      eyebrow={t(isToPack({ status }) ? 'orders.admin.packing' : 'orders.lines')}
      aside={
        <Txt variant="label" tone="secondary">
          {t('orders.admin.pieces', { pieces })}
        </Txt>
      }
    >
      <Ledger>
        {lines.map((line, index) => (
          <PackingLine key={index} line={line} />
        ))}
      </Ledger>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { padding: SPACE.lg },
  size: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
});
