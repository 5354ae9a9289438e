import { createContext, useContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { bandPalette, LIGHT, type Palette } from './palettes';

const PageColours = createContext(LIGHT);
const SurfaceColours = createContext(LIGHT);

/** The colours of the surface a component stands on: the page, or the band. */
export function usePalette(): Palette {
  return useContext(SurfaceColours);
}

export function PaletteProvider({
  palette,
  children,
}: PropsWithChildren<{ palette: Palette }>): ReactElement {
  return (
    <PageColours value={palette}>
      <SurfaceColours value={palette}>{children}</SurfaceColours>
    </PageColours>
  );
}

export function OnBand({ children }: PropsWithChildren): ReactElement {
  const page = useContext(PageColours);
  return <SurfaceColours value={useMemo(() => bandPalette(page), [page])}>{children}</SurfaceColours>;
}

/** Back to the page's colours, for a sheet opened from the band. */
export function OnPage({ children }: PropsWithChildren): ReactElement {
  return <SurfaceColours value={useContext(PageColours)}>{children}</SurfaceColours>;
}
