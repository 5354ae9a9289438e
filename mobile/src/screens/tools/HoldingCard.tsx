import { rowName } from '@gold-shop/core/prices/items';
import type { Holding } from '@gold-shop/core/tools/holding';
import { valueHolding } from '@gold-shop/core/tools/portfolio';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Touch } from '../../components/ui/Touch';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRow } from '../../store/priceHooks';
import { gainTexts, liraText, quantityText, unitText } from './figureTexts';
import { usePriceList, usePriceWarning } from './toolPrices';

const AT_END = { marginLeft: 'auto' } as const;

/** Two texts at the ends of a line; the second drops below when they do not fit. */
function Line({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}

export function HoldingCard({ holding }: { holding: Holding }): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const navigation = useNavigation();
  const { id, itemId, qty, unitCost } = holding;
  const row = useRow(itemId);
  const valuation = valueHolding(holding, usePriceList());
  const warning = usePriceWarning(itemId);
  const gain = valuation?.gain && gainTexts(words, valuation.gain);

  return (
    <Touch onPress={() => navigation.navigate('HoldingEdit', { holdingId: id })}>
      <Panel>
        <Row>
          <Column grow>
            <Line>
              <Txt variant="strong">
                {rowName(row, language)} <Txt tone="secondary">· {quantityText(words, row, qty)}</Txt>
              </Txt>
              <Txt variant="strong" style={AT_END}>
                {liraText(words, valuation?.value)}
              </Txt>
            </Line>
            <Line>
              <Txt variant="note" tone="secondary">
                {unitCost === null
                  ? t('tools.portfolio.noCost')
                  : t('tools.portfolio.unitCost', {
                      cost: format.price(unitCost, itemId),
                      unit: unitText(words, row),
                    })}
              </Txt>
              {gain && (
                <Txt variant="label" tone={gain.tone} style={AT_END}>
                  {gain.label} {gain.value}
                </Txt>
              )}
            </Line>
            {warning ? (
              <Txt variant="label" tone="caution">
                {warning}
              </Txt>
            ) : null}
          </Column>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </Row>
      </Panel>
    </Touch>
  );
}
