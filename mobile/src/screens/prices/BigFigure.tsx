import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedFigure } from '../../components/ui/FittedFigure';
import { SPACE } from '../../theme/metrics';
import { Flash } from './flash/Flash';

/** A screen's one big price, which flashes when it moves. */
export function BigFigure({
  text,
  price,
  room,
}: {
  text: string;
  price: number;
  room: number;
}): ReactElement {
  return (
    <View style={{ alignSelf: 'flex-start' }}>
      <Flash price={price} reach={SPACE.sm} />
      <FittedFigure text={text} room={room} />
    </View>
  );
}
