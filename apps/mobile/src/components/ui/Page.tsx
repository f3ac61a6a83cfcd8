import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/hooks';
import { useTransientStore } from '@/store';
import { createStyleHook, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { PageHeader } from './PageHeader';
import { SafetyBanner } from './SafetyBanner';
import { Column } from './Stack';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string | undefined }) {
  return (
    <Column gap={4}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textMuted">{subtitle}</AppText>}
    </Column>
  );
}

/** Shown after a form that mentioned self-harm has closed. */
function SavedTextSafetyBanner() {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const isVisible = useTransientStore((state) => state.isSafetyBannerVisible);
  const updateTransientState = useTransientStore((state) => state.update);
  if (!isVisible) return null;

  return (
    <View style={[styles.column, styles.banner]}>
      <SafetyBanner
        isCompact={isLargeText}
        onDismiss={() => updateTransientState({ isSafetyBannerVisible: false })}
      />
    </View>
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
  scrollRef?: RefObject<ScrollView | null> | undefined;
  /** Reports the area above the keyboard, including the header and the footer. */
  onFrameLayout?: ViewProps['onLayout'];
  /** Reports the visible area of the scrolling content. */
  onViewportLayout?: ViewProps['onLayout'];
  /** Set on a screen that forms return to. The tabs always show it. */
  showsSafetyBanner?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: insets, the header with Help now, and keyboard avoidance. */
export function Page({
  title,
  subtitle,
  backLabel = 'Back',
  background = 'page',
  isScrollable = true,
  scrollRef,
  onFrameLayout,
  onViewportLayout,
  showsSafetyBanner = false,
  footer,
  children,
}: PageProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const fallbackScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? fallbackScrollRef;
  const handleScroll = useFocusedInputScroll(scrollViewRef);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <ThemedStatusBar />
      <View style={[styles.fill, insetStyle]} onLayout={onFrameLayout}>
        <PageHeader backLabel={backLabel} />
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            onScroll={handleScroll}
            // Lets a hardware keyboard scroll a page that has no controls.
            tabIndex={0}
            onLayout={onViewportLayout}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {title !== undefined && <PageTitle title={title} subtitle={subtitle} />}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {(isTab || showsSafetyBanner) && <SavedTextSafetyBanner />}
        {Boolean(footer) && (
          <View style={styles.footerDivider}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layoutMetrics.maxContentWidth, alignSelf: 'center' },
  banner: { paddingHorizontal: layoutMetrics.gutter, paddingVertical: gaps[8] },
  content: {
    flexGrow: 1,
    gap: gaps[20],
    paddingHorizontal: layoutMetrics.gutter,
    paddingTop: gaps[4],
    paddingBottom: gaps[24],
  },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: gaps[8], paddingHorizontal: layoutMetrics.gutter, paddingVertical: gaps[12] },
}));
