import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ActionSheet, { useScrollHandlers, type ActionSheetRef } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

import { useIsScreenVisible } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { GlyphButton } from './GlyphButton';
import { HelpNowButton } from './HelpNowButton';
import { ModalTitle } from './ModalTitle';
import { RevealContext } from './reveal/Reveal';
import { Row } from './Stack';
import { ToastHost } from './ToastHost';

// Settles in about 100 ms. The default takes over 300 ms.
const OPEN_SPRING = { mass: 1, stiffness: 1600, damping: 70, overshootClamping: true };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Skips the slide, for a sheet whose button is wanted at once. The backdrop still fades in. */
  isInstant?: boolean;
  children: ReactNode;
}

/**
 * The sheet's pan gesture would cancel a plain ScrollView on Android. Its handlers use
 * simultaneousHandlers, which only the legacy component of gesture-handler 3 reads.
 */
function SheetScrollView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollHandlers = useScrollHandlers<LegacyScrollView>();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </LegacyScrollView>
  );
}

function OpenSheet({ title, onClose, footer, isInstant = false, children }: SheetProps) {
  const styles = useStyles();
  const { colors, reduceMotion } = useAppTheme();
  const sheetRef = useRef<ActionSheetRef>(null);

  useLayoutEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      animated={!reduceMotion && !isInstant}
      openAnimationConfig={OPEN_SPRING}
      disableElevation
      // Each adds an animated view, and the first also calls into JavaScript on every frame.
      drawUnderStatusBar={false}
      overdrawEnabled={false}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss', tabIndex: -1 }}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<ToastHost />}
      onClose={onClose}
    >
      <View style={styles.body} onAccessibilityEscape={onClose}>
        <Row gap={4} style={styles.header}>
          <GlyphButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          <HelpNowButton />
        </Row>
        <SheetScrollView>
          <ModalTitle title={title} />
          {children}
        </SheetScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

export function ModalSheet({ isOpen, ...sheetProps }: SheetProps & { isOpen: boolean }) {
  // A native modal would otherwise stay above Help now and the lock screen.
  const isScreenVisible = useIsScreenVisible();
  if (!isOpen || !isScreenVisible) return null;

  return (
    <RevealContext value={null}>
      <OpenSheet {...sheetProps} />
    </RevealContext>
  );
}

/** Renders nothing. Mounting it loads the sheet and animation libraries ahead of the first opening. */
export function ClosedSheet() {
  return <ActionSheet drawUnderStatusBar={false} keyboardHandlerEnabled={false} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  body: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layoutMetrics.maxContentWidth,
    alignSelf: 'center',
  },
  header: {
    justifyContent: 'space-between',
    paddingLeft: gaps[8],
    paddingRight: layoutMetrics.gutter,
    paddingTop: gaps[12],
    paddingBottom: gaps[4],
  },
  content: { gap: gaps[16], paddingHorizontal: layoutMetrics.gutter, paddingBottom: gaps[20] },
  footer: {
    paddingHorizontal: layoutMetrics.gutter,
    paddingVertical: gaps[12],
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
