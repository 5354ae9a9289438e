import { thumbnailPath } from '@gold-shop/core/catalogue/catalogue';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { serverUrl } from '../../api/httpClient';
import { usePalette } from '../../theme/PaletteContext';

interface ProductImageProps {
  /** As the server lists it. Without one, or when it fails to load, a ring is drawn instead. */
  path?: string | null;
  thumbnail?: boolean;
  /** Leave it out where the product's name stands beside the image. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

export function ProductImage({
  path,
  thumbnail,
  label,
  fit = 'cover',
  style,
}: ProductImageProps): ReactElement {
  const palette = usePalette();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = path ? serverUrl(thumbnail ? thumbnailPath(path) : path) : undefined;
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...access} style={[styles.frame, { backgroundColor: palette.linkWash }, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={fit}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Svg width="44%" height="44%" viewBox="0 0 48 48" fill="none" stroke={palette.gold} strokeWidth={1.5}>
          <Circle cx={24} cy={30} r={14} />
          <Circle cx={24} cy={30} r={10.5} />
          <Path d="M24 16 16 8l4-5h8l4 5zM16 8h16" strokeLinejoin="round" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
