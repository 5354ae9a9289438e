import type { Product } from '@gold-shop/core/catalogue/schemas';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProductImage } from '../../../components/product/ProductImage';
import { IconButton } from '../../../components/ui/IconButton';
import { Panel } from '../../../components/ui/Panel';
import { Row } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { useReducedMotion } from '../../../theme/useReducedMotion';

interface GalleryProps {
  product: Pick<Product, 'name' | 'images'>;
  width: number;
  height: number;
}

/** A product's images, turned by a swipe or, for a mouse or a screen reader, by the arrows. */
export function Gallery({ product: { name, images }, width, height }: GalleryProps): ReactElement {
  const { t } = useWords();
  const { card, link, outline } = usePalette();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  // Inside the panel's hairlines.
  const pageWidth = width - 2;
  const turnTo = (next: number): void => pager.current?.scrollTo({ x: next * pageWidth, animated });
  const arrow = [styles.arrow, { top: (height - TOUCH_TARGET) / 2, backgroundColor: card }];

  return (
    <Panel flush>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {(images.length > 0 ? images : [null]).map((path, index) => (
          <ProductImage
            key={index}
            path={path}
            fit="contain"
            label={
              path
                ? t('catalogue.product.image', { name, position: index + 1, total: images.length })
                : undefined
            }
            style={{ width: pageWidth, height, backgroundColor: card }}
          />
        ))}
      </ScrollView>
      {images.length > 1 && (
        <>
          <View style={[arrow, { left: SPACE.xs }]}>
            <IconButton
              bare
              icon="chevron-back"
              label={t('catalogue.product.previousImage')}
              disabled={page <= 0}
              onPress={() => turnTo(page - 1)}
            />
          </View>
          <View style={[arrow, { right: SPACE.xs }]}>
            <IconButton
              bare
              icon="chevron-forward"
              label={t('catalogue.product.nextImage')}
              disabled={page >= images.length - 1}
              onPress={() => turnTo(page + 1)}
            />
          </View>
          <Row aria-hidden gap="xs" style={[styles.dots, { backgroundColor: card }]}>
            {images.map((_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index === page ? { width: 18, backgroundColor: link } : { backgroundColor: outline },
                ]}
              />
            ))}
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', borderRadius: RADIUS.pill },
  dots: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
