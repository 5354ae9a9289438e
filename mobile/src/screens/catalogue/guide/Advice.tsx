import type { ProductSize } from '@gold-shop/core/catalogue/schemas';
import {
  FITS,
  orderableMatch,
  plausibleRange,
  shopSize,
  type Fit,
  type Measure,
  type SizeAdvice,
  type SizeMatch,
} from '@gold-shop/core/catalogue/sizes';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { mmText, rangeText, sizeText, stockText } from '../../../components/product/productWords';
import { Button } from '../../../components/ui/Button';
import { Tag } from '../../../components/ui/Marks';
import { Panel } from '../../../components/ui/Panel';
import { SpokenBanner } from '../../../components/ui/SpokenBanner';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { announce } from '../../../platform/feedback';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';

type AdviceOf<Kind> = Extract<SizeAdvice<ProductSize>, { kind: Kind }>;

const FIT_TONES = { exact: 'up', comfortable: 'up', roomy: 'link', loose: 'down' } as const;

function FitScale({ fit }: { fit: Fit }): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {FITS.map((step) => (
        <Column key={step} grow gap="xs">
          <View
            style={{
              height: 6,
              borderRadius: RADIUS.pill,
              backgroundColor: palette[step === fit ? FIT_TONES[fit] : 'rule'],
            }}
          />
          <Txt
            variant={step === fit ? 'label' : 'note'}
            tone={step === fit ? FIT_TONES[fit] : 'secondary'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t(`catalogue.guide.fits.${step}`)}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}

interface MatchCardProps {
  heading: string;
  match: SizeMatch<ProductSize>;
  neededMm: number;
}

function MatchCard({ heading, match: { size, fit, spareMm }, neededMm }: MatchCardProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const diameter = mmText(words, size.innerDiameterMm);
  const verdict = t(`catalogue.guide.fitMeanings.${fit}`);
  const needed = t('catalogue.guide.needed', { needed: mmText(words, neededMm) });
  useEffect(() => announce(`${heading}: ${diameter}. ${verdict}`), [heading, diameter, verdict]);

  return (
    <Panel role="status">
      <Column>
        <Txt variant="eyebrow" tone="link">
          {heading}
        </Txt>
        <Row wrap justify="space-between">
          <Row align="baseline">
            <Txt variant="figure">{diameter}</Txt>
            <Txt tone="secondary">
              {t('catalogue.sizes.centimetres', { cm: shopSize(size.innerDiameterMm, language) })}
            </Txt>
          </Row>
          <View>
            <Tag mood="up" label={stockText(words, size.stock)} />
          </View>
        </Row>
      </Column>
      <FitScale fit={fit} />
      <Column>
        <Txt variant="strong">{verdict}</Txt>
        <Txt tone="secondary">
          {spareMm > 0
            ? `${needed} ${t('catalogue.guide.spare', { spare: mmText(words, spareMm) })}`
            : needed}
        </Txt>
      </Column>
    </Panel>
  );
}

export function Recommendation({ advice }: { advice: AdviceOf<'recommended'> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const match = orderableMatch(advice);
  return (
    <>
      {advice.soldOut && (
        <SpokenBanner
          mood="caution"
          title={t('catalogue.guide.soldOut', { size: mmText(words, advice.size.innerDiameterMm) })}
          message={match ? undefined : t('catalogue.guide.noAlternative')}
        />
      )}
      {match && (
        <MatchCard
          heading={t(advice.soldOut ? 'catalogue.guide.alternative' : 'catalogue.guide.recommended')}
          match={match}
          neededMm={advice.neededMm}
        />
      )}
    </>
  );
}

export function NothingFits({
  advice: { reason, nearest, usualMm },
}: {
  advice: AdviceOf<'nothing_fits'>;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const why = nearest && t(`catalogue.guide.${reason}`, { nearest: mmText(words, nearest.innerDiameterMm) });
  const usual = t('catalogue.guide.usual', { size: sizeText(words, usualMm) });
  return (
    <SpokenBanner
      mood="caution"
      title={t('catalogue.guide.nothingFits')}
      message={why ? `${why} ${usual}` : usual}
    />
  );
}

interface ImplausibleProps {
  advice: AdviceOf<'implausible'>;
  measure: Measure;
  onCorrect(correction: Partial<Measure>): void;
}

/** Offers the unit or the method that the figure would make sense in. */
export function Implausible({
  advice: { likelyUnit, likelyMethod },
  measure,
  onCorrect,
}: ImplausibleProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const range = `${rangeText(words, ...plausibleRange(measure))} ${measure.unit}`;
  return (
    <SpokenBanner
      mood="down"
      title={t('catalogue.guide.implausible')}
      message={t('catalogue.guide.plausibleRange', { range })}
    >
      {likelyUnit && (
        <Button
          kind="link"
          label={t('catalogue.guide.meant', { measure: `${format.number(measure.value)} ${likelyUnit}` })}
          onPress={() => onCorrect({ unit: likelyUnit })}
        />
      )}
      {likelyMethod && (
        <Button
          kind="link"
          label={t(`catalogue.guide.${likelyMethod}.switchTo`)}
          onPress={() => onCorrect({ method: likelyMethod })}
        />
      )}
    </SpokenBanner>
  );
}
