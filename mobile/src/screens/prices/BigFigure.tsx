import type { BuySell } from '@gold-shop/core/pricing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../components/ui/Txt';
import { RADIUS, SPACE, TYPE } from '../../theme/metrics';
import { Flash } from './Flash';

// The mean width of a price's characters in Poppins Bold, taken generously, as a share of the font size.
const CHARACTER_WIDTH = 0.58;

/** A screen's one big price. It shrinks to stay on a line `room` points wide, whatever the system's text size. */
export function BigFigure({
  text,
  quote,
  room,
}: {
  text: string;
  quote: BuySell;
  room: number;
}): ReactElement {
  const fitting = room / (text.length * CHARACTER_WIDTH);
  const fontSize = Math.min(TYPE.figure.fontSize, fitting);
  return (
    <View style={styles.frame}>
      <Flash buy={quote.buy} sell={quote.sell} style={styles.flash} />
      <Txt variant="figure" maxFontSizeMultiplier={Math.min(1.2, fitting / fontSize)} style={{ fontSize }}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
  flash: { left: -SPACE.sm, right: -SPACE.sm, borderRadius: RADIUS.control },
});
