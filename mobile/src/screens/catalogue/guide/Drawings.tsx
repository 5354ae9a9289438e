import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { FONT } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { FOIL, ON_FOIL } from '../../../theme/palettes';

interface DrawingProps {
  /** An example measure, written where it is read off. */
  reading: string;
}

const CANVAS = { width: '100%', height: '100%', viewBox: '0 0 320 200', fill: 'none' } as const;
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const marks = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function Reading({ x, y, reading }: DrawingProps & { x: number; y: number }): ReactElement {
  const { fill, onFill } = usePalette();
  return (
    <G>
      <Rect x={x - 39} y={y - 12} width={78} height={24} rx={12} fill={fill} />
      <Text x={x} y={y + 4.5} fill={onFill} fontFamily={FONT.semibold} fontSize={13} textAnchor="middle">
        {reading}
      </Text>
    </G>
  );
}

// The ruler's zero lies at the bangle's inner edge, and a centimetre is 22 units.
const RULER = { zero: 82, top: 100, centimetre: 22, length: 9 };
const BANGLE = { innerRadius: 3.1 * RULER.centimetre, thickness: 13 };

export function BangleDrawing({ reading }: DrawingProps): ReactElement {
  const { linkWash, outline, secondary, gold, link } = usePalette();
  const { zero, top, centimetre, length } = RULER;
  const { innerRadius, thickness } = BANGLE;
  const centre = { cx: zero + innerRadius, cy: top };
  const farEdge = zero + 2 * innerRadius;
  const onRim = (turn: number, radius: number): string =>
    `${centre.cx + radius * Math.cos(turn * 2 * Math.PI)} ${centre.cy + radius * Math.sin(turn * 2 * Math.PI)}`;
  const twists = marks(
    40,
    (n) => `M${onRim(n / 40, innerRadius)}L${onRim((n + 1.2) / 40, innerRadius + thickness)}`,
  );

  return (
    <Svg {...CANVAS}>
      <Rect
        x={zero - 40}
        y={top}
        width={length * centimetre + 54}
        height={38}
        rx={5}
        fill={linkWash}
        stroke={outline}
      />
      <Path
        d={marks(length * 2 + 1, (n) => `M${zero + (n * centimetre) / 2} ${top}v${n % 2 ? 7 : 13}`)}
        stroke={secondary}
      />
      {[1, 2, 3, 4, 5, 8, 9].map((cm) => (
        <Text
          key={cm}
          x={zero + cm * centimetre}
          y={top + 29}
          fill={secondary}
          fontFamily={FONT.medium}
          fontSize={12}
          textAnchor="middle"
        >
          {cm}
        </Text>
      ))}
      <Circle {...centre} r={innerRadius + thickness / 2} stroke={FOIL[1]} strokeWidth={thickness} />
      <Circle {...centre} r={innerRadius + thickness / 2} stroke={FOIL[2]} strokeWidth={4} />
      <G stroke={gold} strokeWidth={1.2}>
        <Path d={twists} />
        <Circle {...centre} r={innerRadius} />
        <Circle {...centre} r={innerRadius + thickness} />
      </G>
      <Path
        d={`M${zero + 2} ${top}H${farEdge - 2}M${zero + 10} ${top - 6}l-8 6 8 6M${farEdge - 10} ${top - 6}l8 6-8 6`}
        stroke={link}
        strokeWidth={2.5}
        {...ROUND}
      />
      <Reading x={centre.cx} y={top - 22} reading={reading} />
    </Svg>
  );
}

const HAND = {
  outline:
    'M112 202c2-16 1-26-3-36-8-16-12-36-11-62l1-44a9.5 9.5 0 0 1 19 0V35a10.2 10.2 0 0 1 20.4 0V24a10.6 10.6 0 0 1 21.2 0v14a10.2 10.2 0 0 1 20.4 0l1 62c6 12 10 24 7 38-3 16-14 26-18 36-2 8-2 18-1 28',
  fingers: 'M118 60v32M138.4 35v53M159.6 38v52',
  creases:
    'M105 74h7M124 50h8M124 70h8M145 42h8M145 65h8M166 53h8M166 73h8M124 182q17 5 34 0M140 150q0 12-5 20',
  thumb: 'M187 126c-5-16-19-24-36-28l-31-8c-14-3-20 15-6 21l28 12c4 3 5 8 4 14',
  tape: 'M95 122q48 14 97 0v17q-49 14-97 0z',
  tapeEnd: 'M192 122c26-7 52 9 84 3v17c-32 6-58-10-84-3z',
};

export function HandDrawing({ reading }: DrawingProps): ReactElement {
  const { linkWash, card, outline, secondary, gold, link } = usePalette();
  const tapeMarks = marks(15, (n) => {
    const along = (n + 1) / 16;
    return `M${95 + 97 * along} ${122 + 28 * along * (1 - along)}v${n % 2 ? 9 : 5}`;
  });

  return (
    <Svg {...CANVAS}>
      <G stroke={secondary} strokeWidth={1.6} {...ROUND}>
        <Path d={HAND.outline} fill={linkWash} />
        <Path d={HAND.fingers} />
        <Path d={HAND.creases} stroke={outline} strokeWidth={1.2} />
        <Path d={HAND.thumb} fill={linkWash} />
        <Ellipse
          cx={119}
          cy={100}
          rx={7.5}
          ry={5.5}
          transform="rotate(18 119 100)"
          fill={card}
          stroke={outline}
          strokeWidth={1.2}
        />
      </G>
      <G stroke={gold} strokeWidth={1.2} {...ROUND}>
        <Path d={HAND.tapeEnd} fill={FOIL[1]} />
        <Path d={HAND.tape} fill={FOIL[0]} />
      </G>
      <Path d={tapeMarks} stroke={ON_FOIL} />
      <Path d="M192 143v-25l22-26" stroke={link} strokeWidth={2.5} {...ROUND} />
      <Reading x={246} y={84} reading={reading} />
    </Svg>
  );
}
