import type { ReactElement } from 'react';
import { useLayout } from '../../theme/layout';
import { TYPE } from '../../theme/metrics';
import { Txt } from './Txt';

// The width of Poppins Bold's figures, in ems, with their marks averaged in.
const CHARACTER_WIDTH = 0.58;

/** A screen's one big figure. It shrinks to stay on a line `room` points wide, whatever the system's text size. */
export function FittedFigure({ text, room }: { text: string; room: number }): ReactElement {
  const { fontSize: largest, lineHeight } = useLayout().short ? TYPE.title : TYPE.figure;
  const fitting = room / (text.length * CHARACTER_WIDTH);
  const fontSize = Math.min(largest, fitting);
  return (
    <Txt
      variant="figure"
      maxFontSizeMultiplier={Math.min(1.2, fitting / fontSize)}
      style={{ fontSize, lineHeight }}
    >
      {text}
    </Txt>
  );
}
