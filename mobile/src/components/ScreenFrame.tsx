import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords';
import { AboveKeyboard } from '../platform/keyboard';
import { useShopFacts } from '../store/priceHooks';
import { PaneWidth, useLayout } from '../theme/layout';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { OnBand, usePalette } from '../theme/PaletteContext';
import { NoticeScope, ShortNotice } from './notice/ShortNotice';
import { BandGradient } from './ui/BandGradient';
import { IconButton } from './ui/IconButton';
import { Column, Row } from './ui/Stack';
import { Txt } from './ui/Txt';
import { useGoBack } from './useGoBack';

export interface FrameProps {
  title: string;
  eyebrow?: string;
  /** In place of a tab's title. */
  lead?: ReactNode;
  /** Outlined squares at the top right. */
  actions?: ReactNode;
  /** On the band, under the title: the screen's one big figure. */
  band?: ReactNode;
  /** A card that lies across the seam between band and page. */
  straddle?: ReactNode;
  /** A PinnedBar. */
  footer?: ReactNode;
  /** The detail half of Panes, which has no way back of its own. */
  pane?: boolean;
  measure?: 'narrow' | 'wide';
  onRefresh?(): Promise<unknown>;
}

/** What a scroller needs to stand in the frame. */
interface FrameParts {
  header: ReactElement;
  /** For everything that scrolls below the header. */
  pageStyle: ViewStyle;
  endPadding: number;
  /** How much of the screen the pinned bar covers while it rides on the keyboard. */
  footerHeight: number;
  scrollProps: ScrollViewProps;
}

const TITLE_GONE_AT = 64;
// The band reaches this far behind the page, for the pull to refresh.
const BACKDROP_SLACK = 320;
const STRADDLE_DEPTH = 96;

function Titles({ eyebrow, title }: Pick<FrameProps, 'eyebrow' | 'title'>): ReactElement {
  return (
    <Column>
      {eyebrow ? (
        <Txt variant="eyebrow" tone="secondary">
          {eyebrow}
        </Txt>
      ) : null}
      <Txt variant="title" role="heading">
        {title}
      </Txt>
    </Column>
  );
}

/** A detail pane carries on its neighbour's ribbon, without the words. */
function DemoRibbon({ blank }: { blank: boolean }): ReactNode {
  const { t } = useWords();
  const { sunken } = usePalette();
  if (!useShopFacts()?.demo) return null;
  return (
    <Txt
      variant="note"
      tone="caution"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={{ backgroundColor: sunken, paddingVertical: 2 }}
    >
      {blank ? ' ' : t('common.demo')}
    </Txt>
  );
}

/** The band, the fixed row of controls and the pinned footer around a scroller. */
export function ScreenFrame({
  children,
  ...frame
}: FrameProps & { children(parts: FrameParts): ReactElement }): ReactElement {
  const { title, lead, actions, band, straddle, footer, pane, measure, onRefresh } = frame;
  const { t } = useWords();
  const goBack = useGoBack();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { gutter, short } = useLayout(measure);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const paneWidth = useContext(PaneWidth);
  const [titleGone, setTitleGone] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(BACKDROP_SLACK);
  const [footerHeight, setFooterHeight] = useState(0);
  const titleInBar = pane || tabBarHeight !== undefined;

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  const header = (
    <View
      style={straddle ? styles.raised : undefined}
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      <View
        style={[
          styles.seam,
          { backgroundColor: palette.page, height: straddle ? STRADDLE_DEPTH : RADIUS.page },
        ]}
      />
      <OnBand>
        <Column
          gap="md"
          style={{
            paddingHorizontal: gutter,
            paddingBottom: straddle
              ? 0
              : RADIUS.page + (short || (titleInBar && !band) ? SPACE.sm : SPACE.gutter),
          }}
        >
          {!titleInBar && <Titles {...frame} />}
          {band}
          {straddle}
        </Column>
      </OnBand>
    </View>
  );

  return (
    <NoticeScope>
      <View style={[styles.fill, { backgroundColor: palette.page }]}>
        <BandGradient style={[styles.backdrop, { height: headerHeight + BACKDROP_SLACK }]} />
        <OnBand>
          <View style={{ paddingTop: insets.top }}>
            <DemoRibbon blank={Boolean(pane) && paneWidth !== undefined} />
            <Row style={[styles.controls, { paddingHorizontal: gutter }]}>
              {!titleInBar && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
              <Column grow>
                {titleInBar ? (
                  (lead ?? <Titles {...frame} />)
                ) : (
                  <ShortNotice>
                    {titleGone && (
                      <Txt variant="lead" numberOfLines={1} aria-hidden>
                        {title}
                      </Txt>
                    )}
                  </ShortNotice>
                )}
              </Column>
              {actions}
            </Row>
            {titleInBar && <ShortNotice indent={gutter} />}
          </View>
        </OnBand>
        {children({
          header,
          pageStyle: {
            backgroundColor: palette.page,
            paddingHorizontal: gutter,
            marginTop: -StyleSheet.hairlineWidth,
          },
          endPadding: SPACE.xl + (footer ? 0 : (tabBarHeight ?? insets.bottom)),
          footerHeight: footer ? Math.max(0, footerHeight - insets.bottom) : 0,
          scrollProps: {
            style: styles.fill,
            contentContainerStyle: styles.content,
            keyboardShouldPersistTaps: 'handled',
            // Lets a keyboard scroll a page that has no controls.
            tabIndex: 0,
            scrollEventThrottle: 100,
            onScroll: ({ nativeEvent }) => setTitleGone(nativeEvent.contentOffset.y > TITLE_GONE_AT),
            refreshControl: onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                tintColor={palette.onFill}
                colors={[palette.fill]}
              />
            ),
          },
        })}
        {footer ? (
          <AboveKeyboard>
            <View
              testID="pinned-footer"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={{
                backgroundColor: palette.card,
                paddingBottom: tabBarHeight ? tabBarHeight - insets.bottom : 0,
              }}
            >
              {footer}
            </View>
          </AboveKeyboard>
        ) : null}
      </View>
    </NoticeScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  // Lets a straddling card's shadow fall on the page.
  raised: { zIndex: 1 },
  // Contrast checkers look behind a scroller's centre for the colour under its text.
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: '62%' },
  controls: { minHeight: TOUCH_TARGET + 2 * SPACE.md, paddingVertical: SPACE.md },
  seam: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
  },
});
