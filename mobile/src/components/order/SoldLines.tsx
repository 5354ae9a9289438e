import { totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import type { SoldLine } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { sizeText } from '../product/productWords';
import { ValueRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { weightAndCarat } from './orderText';

function Line({ line }: { line: SoldLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const mm = line.innerDiameterMm;
  return (
    <Column accessible style={styles.line}>
      <Txt variant="strong">{line.name}</Txt>
      {mm !== null && (
        <Txt variant="value" tone="link">
          {t('orders.lineSize', { size: sizeText(words, mm) })}
        </Txt>
      )}
      <Txt variant="note" tone="secondary">
        {weightAndCarat(words, line)}
      </Txt>
      <Row wrap justify="space-between">
        <Txt tone="secondary">
          {t('orders.lineQuantity', { qty: format.number(line.qty), price: format.lira(line.unitPrice) })}
        </Txt>
        <Txt variant="value">{format.lira(totalOfLines([line]))}</Txt>
      </Row>
    </Column>
  );
}

interface SoldLinesProps {
  lines: SoldLine[];
  total: number;
  totalLabel?: string;
}

/** The receipt of a quote or an order: everything as it was sold, whatever is edited later. */
export function SoldLines({ lines, total, totalLabel }: SoldLinesProps): ReactElement {
  const { t, format } = useWords();
  return (
    <Ledger>
      {lines.map((line, index) => (
        <Line key={index} line={line} />
      ))}
      <ValueRow total label={totalLabel ?? t('common.total')} value={format.lira(total)} />
    </Ledger>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
