import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, section: 32 } as const;
export const RADIUS = { control: 14, tile: 20, panel: 24, card: 28, page: 32, pill: 999 } as const;
export const TOUCH_TARGET = 44;

/** From this width a window holds a list and its detail side by side. */
export const SPLIT_WIDTH = 760;
/** Up to this height a window's band gives way to the page. */
export const SHORT_HEIGHT = 640;
export const CONTENT_WIDTH = { narrow: 640, wide: 1120 } as const;

export const FONT = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const TYPE = {
  figure: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: FONT.semibold, fontSize: 28, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONT.semibold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  lead: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 21 },
  value: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 18 },
  note: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 18 },
  eyebrow: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 17, letterSpacing: 1.4 },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
