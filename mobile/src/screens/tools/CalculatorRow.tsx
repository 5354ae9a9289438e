import { SIDES } from '@gold-shop/core/prices/items';
import { rowAmounts } from '@gold-shop/core/tools/calculator';
import { quantityProblem } from '@gold-shop/core/tools/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { NumberField } from '../../components/ui/NumberField';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { calcRowChanged, calcRowRemoved, type KeyedCalcRow } from '../../store/calculator';
import { useAppDispatch } from '../../store/hooks';
import { useRow } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { liraText } from './figureTexts';
import { ItemField, limitText, quantityField } from './ItemFields';
import { usePriceList } from './toolPrices';

export function CalculatorRow({ row, position }: { row: KeyedCalcRow; position: number }): ReactElement {
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const { id, itemId, qty } = row;
  const boardRow = useRow(itemId);
  const amounts = rowAmounts(row, usePriceList());
  const inRow = (label: string): string => t('tools.calculator.inRow', { label, row: position });

  return (
    <Column style={styles.frame}>
      <Row gap="gutter" align="flex-start">
        <Column grow>
          <ItemField
            spokenLabel={inRow(t('tools.item'))}
            value={itemId}
            onChange={(next) => dispatch(calcRowChanged({ id, itemId: next }))}
          />
        </Column>
        <Column grow>
          <NumberField
            {...quantityField(words, boardRow)}
            spokenLabel={inRow(t('tools.quantity'))}
            value={qty}
            unread={row.unread}
            onChange={(next, unread) => dispatch(calcRowChanged({ id, qty: next, unread }))}
            error={qty === null ? undefined : limitText(words, quantityProblem(boardRow, qty))}
          />
        </Column>
      </Row>
      <Row style={styles.foot}>
        <Row grow wrap gap="lg" style={{ rowGap: 0 }}>
          {SIDES.map((side) => (
            <Txt key={side} variant="note" tone="secondary">
              {t(`common.sides.${side}`)} <Txt variant="value">{liraText(words, amounts?.[side])}</Txt>
            </Txt>
          ))}
        </Row>
        <IconButton
          bare
          icon="trash-outline"
          tone="secondary"
          label={inRow(t('common.remove'))}
          onPress={() => dispatch(calcRowRemoved(id))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACE.lg, paddingBottom: SPACE.xs },
  foot: { marginTop: -SPACE.sm, marginRight: -SPACE.md },
});
