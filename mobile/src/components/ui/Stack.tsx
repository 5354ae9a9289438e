import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room its siblings leave, and may shrink so that text wraps. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, grow, align, justify, style, ...rest }: StackProps): ReactElement {
  const layout: ViewStyle = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
