import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { useContext, useReducer, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/hooks';
import { createStyleHook, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { PageHeader } from './PageHeader';
import { PageSafetyBanner } from './PageSafetyBanner';
import { PageScrollView } from './reveal/PageScrollView';
import { RevealContext } from './reveal/Reveal';
import { createRevealController } from './reveal/revealController';
import { Column } from './Stack';
import { ToastSpacer, ToastSpacerContext } from './ToastSpacer';
import { PressListenerContext } from './Touchable';
import { FlaggedFieldContext } from './useFieldPhraseCheck';
import { CrampedPageContext } from './useIsPageCramped';

/** Under this height, the header, banner and footer at full size leave under three lines of text. */
const CRAMPED_FRAME_HEIGHT = 460;

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string | undefined }) {
  // In large text, a long subtitle would push the page's first choice out of view.
  const subtitleVariant = useAppTheme().isLargeText ? 'footnote' : 'body';
  return (
    <Column gap={4}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant={subtitleVariant} color="textMuted">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

function ThemedStatusBar() {
  const { isDark } = useAppTheme();
  return useIsScreenVisible() && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

interface PageProps {
  title?: string;
  subtitle?: string;
  backLabel?: string;
  /** Forms use 'card', which is white. */
  background?: 'page' | 'card';
  /** Set to false when the child scrolls itself. The child then sets its own padding and title. */
  isScrollable?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of every screen: insets, the header with Help now, keyboard avoidance, the safety
 * banner, and scrolling to whatever asks to be revealed.
 */
export function Page({
  title,
  subtitle,
  backLabel = 'Back',
  background = 'page',
  isScrollable = true,
  footer,
  children,
}: PageProps) {
  const styles = useStyles();
  const { colors, isLargeText } = useAppTheme();
  const [revealController] = useState(createRevealController);
  const [isCramped, setIsCramped] = useState(false);
  const [hasToastSpacer, setHasToastSpacer] = useState(false);
  const isHelpNow = useRoute().name === 'HelpNow';
  const [flaggedFieldCount, countFlaggedField] = useReducer(
    (count: number, change: number) => count + change,
    0
  );
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const pinnedStyle = [styles.column, styles.pinned];

  function handleFrameLayout(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    if (height > 0) setIsCramped(height < CRAMPED_FRAME_HEIGHT);
  }

  const content = isScrollable ? (
    <PageScrollView contentContainerStyle={[styles.column, styles.content]}>
      {title !== undefined && <PageTitle title={title} subtitle={subtitle} />}
      {children}
    </PageScrollView>
  ) : (
    <View style={[styles.column, styles.fill]}>{children}</View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <ThemedStatusBar />
      <View style={[styles.fill, insetStyle]} onLayout={handleFrameLayout}>
        <CrampedPageContext value={isCramped}>
          <FlaggedFieldContext value={countFlaggedField}>
            <PageHeader backLabel={backLabel} />
            <ToastSpacerContext value={setHasToastSpacer}>
              {/* One box, so that the spacer cannot displace the banner or the footer. */}
              <View style={styles.fill}>
                {(hasToastSpacer || isHelpNow) && <ToastSpacer />}
                <RevealContext value={revealController}>
                  <PressListenerContext value={revealController.handleContentPress}>
                    {content}
                  </PressListenerContext>
                </RevealContext>
              </View>
            </ToastSpacerContext>
            <PageSafetyBanner
              hasFlaggedField={flaggedFieldCount > 0}
              isCompact={isLargeText || isCramped}
              style={[pinnedStyle, isCramped && styles.cramped]}
            />
            {Boolean(footer) && (
              <View testID="page-footer" style={styles.footerDivider}>
                <View style={[pinnedStyle, styles.footer, isCramped && styles.cramped]}>
                  <PressListenerContext value={revealController.handleFooterPress}>
                    {footer}
                  </PressListenerContext>
                </View>
              </View>
            )}
          </FlaggedFieldContext>
        </CrampedPageContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layoutMetrics.maxContentWidth, alignSelf: 'center' },
  pinned: { paddingHorizontal: layoutMetrics.gutter, paddingVertical: gaps[8] },
  content: {
    flexGrow: 1,
    gap: gaps[20],
    paddingHorizontal: layoutMetrics.gutter,
    paddingTop: gaps[4],
    paddingBottom: gaps[24],
  },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: gaps[8], paddingVertical: gaps[12] },
  cramped: { paddingVertical: gaps[4] },
}));
