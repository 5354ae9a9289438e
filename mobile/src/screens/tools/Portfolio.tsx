import { valuePortfolio, type Gain } from '@gold-shop/core/tools/portfolio';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Icon } from '../../components/ui/Icon';
import { Change } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { gainTexts, liraText } from './figureTexts';
import { HoldingCard } from './HoldingCard';
import { OnceRestored } from './OnceRestored';
import { ToolBand } from './ToolBand';
import { usePriceList } from './toolPrices';
import { ValuationLedger } from './ValuationLedger';

function TotalGain({ gain }: { gain: Gain }): ReactElement {
  const { label, value, tone } = gainTexts(useWords(), gain);
  return (
    <Row wrap>
      <Txt tone="secondary">
        {label}{' '}
        <Txt variant="strong" tone={tone}>
          {value}
        </Txt>
      </Txt>
      {gain.percent !== undefined && <Change pill percent={gain.percent} />}
    </Row>
  );
}

export function Portfolio(): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const holdings = useAppSelector((state) => state.portfolio.holdings);
  const { total, costedValue, unpriced } = valuePortfolio(holdings, usePriceList());
  const add = { label: t('tools.portfolio.add'), onPress: () => navigation.navigate('HoldingEdit') };

  return (
    <ListScreen
      title={t('common.tabs.Tools')}
      band={
        <ToolBand
          tool="portfolio"
          label={t('tools.portfolio.value')}
          figure={liraText(words, total?.value)}
          leftOut={unpriced}
        >
          {total?.gain ? (
            <TotalGain gain={total.gain} />
          ) : (
            <Txt tone="secondary">{t('tools.portfolio.atBuy')}</Txt>
          )}
        </ToolBand>
      }
      before={
        <>
          <FreshnessBanner />
          <OnceRestored slice="portfolio">
            {holdings.length === 0 ? (
              <Empty icon="wallet-outline" message={t('tools.portfolio.empty')} action={add} />
            ) : (
              <Button small kind="outline" icon="add" {...add} />
            )}
          </OnceRestored>
        </>
      }
      items={holdings}
      keyOf={({ id }) => id}
      renderItem={(holding) => <HoldingCard holding={holding} />}
      after={
        <>
          {total && <ValuationLedger {...total} costedValue={costedValue} />}
          <Row align="flex-start">
            <Icon name="lock-closed-outline" size={18} tone="secondary" />
            <Column grow>
              <Txt variant="note" tone="secondary">
                {t('tools.portfolio.private')}
              </Txt>
            </Column>
          </Row>
          <PriceNotice />
        </>
      }
    />
  );
}
