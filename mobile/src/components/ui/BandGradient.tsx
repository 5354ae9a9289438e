import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { OnBand, usePalette } from '../../theme/PaletteContext';

/** The cinnamon surface. Its children take the band's colours. */
export function BandGradient({ style, children, ...rest }: ViewProps): ReactElement {
  const { band } = usePalette();
  return (
    <LinearGradient
      colors={band}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: band[1] }, style]}
      {...rest}
    >
      <OnBand>{children}</OnBand>
    </LinearGradient>
  );
}
