import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DRAG_FROM = 4;
const TAP_SLACK = 10;

/**
 * Reports where its parent is tapped or dragged along, and leaves a vertical drag to the page.
 * The chart library's own pointer claims a drag in any direction, never gives it up, and assumes evenly spaced days.
 */
export function Scrubber({ onPoint }: { onPoint(x: number): void }): ReactElement {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    start.current = { pageX, pageY, locationX };
  };
  // Android measures a moving touch's locationX from whichever view is under it.
  const report = ({ nativeEvent }: GestureResponderEvent): void =>
    onPoint(start.current.locationX + nativeEvent.pageX - start.current.pageX);
  const isSideways = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean =>
    Math.abs(pageX - start.current.pageX) > Math.max(DRAG_FROM, Math.abs(pageY - start.current.pageY));
  const reportTap = (event: GestureResponderEvent): void => {
    if (Math.abs(event.nativeEvent.pageY - start.current.pageY) <= TAP_SLACK) report(event);
  };
  const takeOver = (event: GestureResponderEvent): boolean => {
    report(event);
    // Tells Android's scroller to keep out for the rest of the drag.
    return true;
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponder={isSideways}
      onResponderGrant={takeOver}
      onResponderMove={report}
      onResponderTerminationRequest={() => false}
    >
      <View
        testID="chart-surface"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderRelease={reportTap}
      />
    </View>
  );
}
