import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollView } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardScroll } from '../platform/keyboard';
import { SPACE } from '../theme/metrics';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Column } from './ui/Stack';

// Room under a focused field for its message and for the choices of a number that is asked about.
const UNDER_FIELD = 80;

interface ScreenProps extends FrameProps {
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls as one piece. Long lists use ListScreen. */
export function Screen({ children, scrollRef, ...frame }: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <ScreenFrame {...frame}>
      {({ header, pageStyle, endPadding, footerHeight, scrollProps }) => (
        <KeyboardScroll
          ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
          bottomOffset={footerHeight + UNDER_FIELD}
          {...scrollProps}
        >
          {header}
          <Column
            gap="xl"
            style={[
              pageStyle,
              { flexGrow: 1, paddingTop: frame.straddle ? SPACE.gutter : 0, paddingBottom: endPadding },
            ]}
          >
            {children}
          </Column>
        </KeyboardScroll>
      )}
    </ScreenFrame>
  );
}
