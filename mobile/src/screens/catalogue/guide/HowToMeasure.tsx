import type { Measure } from '@gold-shop/core/catalogue/sizes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, Rule } from '../../../components/ui/Panel';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { SPACE } from '../../../theme/metrics';
import { BangleDrawing, HandDrawing } from './Drawings';

const DRAWINGS = { bangle: BangleDrawing, hand: HandDrawing };
const STEPS = ['first', 'second'] as const;

export function HowToMeasure({
  method,
  reading,
}: {
  method: Measure['method'];
  reading: string;
}): ReactElement {
  const { t } = useWords();
  const Drawing = DRAWINGS[method];
  return (
    <Panel flush>
      <View accessible role="img" aria-label={t(`catalogue.guide.${method}.drawing`)} style={styles.frame}>
        <View aria-hidden style={styles.drawing}>
          <Drawing reading={reading} />
        </View>
      </View>
      <Rule />
      <Column gap="sm" style={styles.steps}>
        {STEPS.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <Txt variant="strong" tone="link" style={styles.number}>
              {index + 1}
            </Txt>
            <Txt style={styles.step}>{t(`catalogue.guide.${method}.${step}`)}</Txt>
          </Row>
        ))}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  drawing: { width: '100%', aspectRatio: 1.6 },
  steps: { padding: SPACE.lg },
  number: { minWidth: SPACE.md },
  step: { flex: 1 },
});
