import { thumbnailPath } from '@gold-shop/core/catalogue/catalogue';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { serverUrl } from '../../api/httpClient';
import { selectIsOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { usePalette } from '../../theme/PaletteContext';

const RETRY_MS = { first: 2000, longest: 60_000 };

/** Whether the image has just failed, and the way to say so. It is tried again after ever longer pauses. */
function useRetry(uri: string | undefined): [failed: boolean, onError: () => void] {
  const offline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState({ uri, count: 0, waiting: false });
  const count = failure.uri === uri ? failure.count : 0;

  useEffect(() => {
    if (!failure.waiting || offline) return;
    const pauseMs = Math.min(RETRY_MS.first * 2 ** (failure.count - 1), RETRY_MS.longest);
    const timer = setTimeout(() => setFailure({ ...failure, waiting: false }), pauseMs);
    return () => clearTimeout(timer);
  }, [failure, offline]);

  return [count > 0 && failure.waiting, () => setFailure({ uri, count: count + 1, waiting: true })];
}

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
  const uri = path ? serverUrl(thumbnail ? thumbnailPath(path) : path) : undefined;
  const [failed, onError] = useRetry(uri);
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...access} style={[styles.frame, { backgroundColor: palette.linkWash }, style]}>
      {uri && !failed ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={fit}
          onError={onError}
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
