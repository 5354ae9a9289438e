import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollView } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardScroll } from '../platform/keyboard';
import { SPACE } from '../theme/metrics';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Column } from './ui/Stack';

// Keeps a focused field and its message clear of the keyboard, and of a pinned bar riding on it.
const FIELD_CLEARANCE = { plain: 48, withFooter: 140 };

interface ScreenProps extends FrameProps {
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls as one piece. Long lists use ListScreen. */
export function Screen({ children, scrollRef, ...frame }: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <ScreenFrame {...frame}>
      {({ header, pageStyle, endPadding, scrollProps }) => (
        <KeyboardScroll
          ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
          bottomOffset={frame.footer ? FIELD_CLEARANCE.withFooter : FIELD_CLEARANCE.plain}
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
