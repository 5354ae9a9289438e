import type { ComponentProps, ReactElement } from 'react';
import { Txt } from '../../../components/ui/Txt';

export const SMALLEST_TEXT = 11;

/** Text that is sized to the window, and so not by the system's setting. */
export function WindowText({
  size,
  style,
  ...rest
}: ComponentProps<typeof Txt> & { size: number }): ReactElement {
  const fontSize = Math.max(SMALLEST_TEXT, size);
  return <Txt allowFontScaling={false} style={[{ fontSize, lineHeight: 1.3 * fontSize }, style]} {...rest} />;
}
