import type { Product } from '@gold-shop/core/catalogue/schemas';
import { adviseSize, orderableMatch, ownDiameter, type Measure } from '@gold-shop/core/catalogue/sizes';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { mmText } from '../../components/product/productWords';
import { useMySize } from '../../components/product/useMySize';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Choices';
import { NumberField } from '../../components/ui/NumberField';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Column, Row } from '../../components/ui/Stack';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { TYPE } from '../../theme/metrics';
import { AskTheShop } from './AskTheShop';
import { Implausible, NothingFits, Recommendation } from './guide/Advice';
import { adviceSummary } from './guide/adviceSummary';
import { HowToMeasure } from './guide/HowToMeasure';
import { MySize } from './MySize';
import { WithProduct } from './WithProduct';

type Entry = Omit<Measure, 'value'> & { value: number | null };

const METHODS = ['bangle', 'hand'] as const;
const UNITS = (['cm', 'mm'] as const).map((unit) => ({ value: unit, label: unit }));
const EXAMPLES = { bangle: { cm: 6.2, mm: 62 }, hand: { cm: 19, mm: 190 } };
// The "1" of "19" is not yet a wrong measure.
const TYPING_PAUSE_MS = 700;

function SizeGuide({
  product,
  onChoose,
}: {
  product: Product;
  onChoose(sizeId: string): void;
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const mySizeMm = useMySize();
  const field = useRef<TextInput>(null);
  const [entry, setEntry] = useState<Entry>({ method: 'bangle', unit: 'cm', value: null });
  const change = (part: Partial<Entry>): void => setEntry((current) => ({ ...current, ...part }));
  const { method, unit } = entry;

  const measure = { ...entry, value: entry.value ?? NaN };
  const advice = adviseSize(measure, product.sizes);
  const match = orderableMatch(advice);
  const ownMm = ownDiameter(advice);
  const paused = useSettled(measure.value, TYPING_PAUSE_MS) === measure.value;
  const shown = advice.kind !== 'implausible' || paused ? advice : undefined;
  const example = `${format.number(EXAMPLES[method][unit])} ${unit}`;

  return (
    <Screen
      measure="wide"
      eyebrow={product.name}
      title={t('catalogue.guide.title')}
      footer={
        // It rides on the keyboard, so the answer is in view while the figure is typed.
        <PinnedBar note={shown && adviceSummary(words, shown)}>
          {match ? (
            <Button
              label={t('catalogue.guide.choose', { size: mmText(words, match.size.innerDiameterMm) })}
              onPress={() => onChoose(match.size.id)}
            />
          ) : (
            <Button
              kind="outline"
              label={t(ownMm === undefined ? 'catalogue.guide.enterMeasure' : 'catalogue.guide.measureAgain')}
              onPress={() => field.current?.focus()}
            />
          )}
        </PinnedBar>
      }
    >
      <TwoColumns
        first={
          <Column gap="lg">
            <Segments
              label={t('catalogue.guide.method')}
              options={METHODS.map((value) => ({ value, label: t(`catalogue.guide.${value}.name`) }))}
              value={method}
              onChange={(next) => change({ method: next })}
            />
            <HowToMeasure method={method} reading={example} />
          </Column>
        }
        second={
          <Column gap="lg">
            <Row gap="lg" align="flex-start">
              <Column grow>
                <NumberField
                  ref={field}
                  label={t(`catalogue.guide.${method}.field`)}
                  hint={t('catalogue.guide.example', { measure: example })}
                  places={2}
                  value={entry.value}
                  onChange={(value) => change({ value })}
                />
              </Column>
              <View style={{ minWidth: 124, marginTop: TYPE.label.lineHeight }}>
                <Segments
                  label={t('catalogue.guide.unit')}
                  options={UNITS}
                  value={unit}
                  onChange={(next) => change({ unit: next })}
                />
              </View>
            </Row>
            {shown?.kind === 'implausible' && (
              <Implausible advice={shown} measure={measure} onCorrect={change} />
            )}
            {shown?.kind === 'nothing_fits' && <NothingFits advice={shown} />}
            {shown?.kind === 'recommended' && <Recommendation advice={shown} />}
            <MySize
              candidateMm={ownMm}
              neededMm={advice.kind === 'implausible' ? undefined : advice.neededMm}
            />
            <AskTheShop product={product} sizeMm={ownMm ?? mySizeMm ?? undefined} />
          </Column>
        }
      />
    </Screen>
  );
}

export function SizeGuideScreen({ route, navigation }: RouteProps<'SizeGuide'>): ReactElement {
  const { productId } = route.params;
  return (
    <WithProduct productId={productId} title={useWords().t('catalogue.guide.title')}>
      {(product) => (
        <SizeGuide
          product={product}
          onChoose={(sizeId) => navigation.popTo('Product', { productId, sizeId })}
        />
      )}
    </WithProduct>
  );
}
