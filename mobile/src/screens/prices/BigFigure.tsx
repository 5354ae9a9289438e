import type { BuySell } from '@gold-shop/core/prices/pricing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedFigure } from '../../components/ui/FittedFigure';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Flash } from './Flash';

/** A screen's one big price, which flashes when it moves. */
export function BigFigure({
  text,
  quote,
  room,
}: {
  text: string;
  quote: BuySell;
  room: number;
}): ReactElement {
  return (
    <View style={styles.frame}>
      <Flash buy={quote.buy} sell={quote.sell} style={styles.flash} />
      <FittedFigure text={text} room={room} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
  flash: { left: -SPACE.sm, right: -SPACE.sm, borderRadius: RADIUS.control },
});
