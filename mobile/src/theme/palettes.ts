/** Colours by role. Every text role passes 4.5:1 on page, card and its own wash. */
export interface Palette {
  band: readonly [string, string];
  page: string;
  card: string;
  sunken: string;
  rule: string;
  /** The outline of a control, which must be seen as one. */
  outline: string;
  text: string;
  secondary: string;
  link: string;
  fill: string;
  onFill: string;
  up: string;
  down: string;
  caution: string;
  upWash: string;
  downWash: string;
  cautionWash: string;
  linkWash: string;
  gold: string;
  silver: string;
}

export type Tone = 'text' | 'secondary' | 'link' | 'up' | 'down' | 'caution' | 'onFill';

export const FOIL = ['#EAD9B8', '#C9A977', '#F2E6C8'] as const;
export const ON_FOIL = '#3A2A22';
export const SCRIM = 'rgba(28, 18, 12, 0.6)';

export const LIGHT: Palette = {
  band: ['#7F4416', '#663610'],
  page: '#F6E9DD',
  card: '#FFF8F2',
  sunken: '#EAD2BC',
  rule: '#E7D4C4',
  outline: '#9A7F6A',
  text: '#3A2A22',
  secondary: '#5C4536',
  link: '#96501F',
  fill: '#A95F28',
  onFill: '#FFFFFF',
  up: '#356B42',
  down: '#8F1D24',
  caution: '#6B4A0C',
  upWash: '#E3EFDF',
  downWash: '#F9E0DD',
  cautionWash: '#F8E3B6',
  linkWash: '#FAE9D9',
  gold: '#A9823F',
  silver: '#7C828B',
};

export const DARK: Palette = {
  ...LIGHT,
  band: ['#4A3427', '#332218'],
  page: '#241811',
  card: '#302017',
  sunken: '#1C120C',
  rule: 'rgba(246, 233, 221, 0.1)',
  outline: '#8A7361',
  text: '#F6E9DD',
  secondary: '#D9C2AC',
  link: '#E5A06B',
  up: '#7FCB94',
  down: '#EC8F96',
  caution: '#F0CE8E',
  upWash: '#24331F',
  downWash: '#44211F',
  cautionWash: '#402D16',
  linkWash: '#422B1B',
  gold: '#C2A06B',
  silver: '#A9AEB6',
};

/** The same roles, for whatever stands on the cinnamon band. */
export function bandPalette(base: Palette): Palette {
  const veil = 'rgba(0, 0, 0, 0.2)';
  return {
    ...base,
    page: base.band[1],
    card: 'rgba(255, 255, 255, 0.06)',
    sunken: veil,
    rule: 'rgba(255, 255, 255, 0.18)',
    outline: 'rgba(255, 255, 255, 0.42)',
    text: '#FFFFFF',
    secondary: '#EBDCCD',
    link: '#F2DDB4',
    fill: '#F6E9DD',
    onFill: '#3A2A22',
    up: '#A9E6BA',
    down: '#FBCBCE',
    caution: '#F8DCA4',
    upWash: veil,
    downWash: veil,
    cautionWash: veil,
    linkWash: veil,
    gold: '#C2A06B',
    silver: '#B9BEC6',
  };
}
