import { SAFETY_BANNER_TEXT } from '@linden/shared';

import { useAnnouncement, useOpenHelpNow } from '@/hooks';
import { createStyleHook, radii, gaps } from '@/theme';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface SafetyBannerProps {
  onDismiss?: (() => void) | undefined;
  /** Shows only the link, on one line. */
  isCompact?: boolean;
}

export function SafetyBanner({ onDismiss, isCompact = false }: SafetyBannerProps) {
  const { message, link } = SAFETY_BANNER_TEXT;
  const styles = useStyles();
  const openHelpNow = useOpenHelpNow();
  useAnnouncement(`${message} Help now has people you can talk to.`);

  return (
    <Row gap={4} style={styles.banner}>
      <Touchable
        isRepeatable
        accessibilityLabel={`${message} ${link}`}
        onPress={openHelpNow}
        style={[styles.link, isCompact && styles.compactLink]}
      >
        {!isCompact && <AppText maxScale={1.6}>{message}</AppText>}
        <AppText variant="bodyStrong" maxScale={isCompact ? 1.15 : 1.6} style={styles.linkText}>
          {link}
        </AppText>
      </Touchable>
      {onDismiss && (
        <GlyphButton icon="close" accessibilityLabel="Hide this message" onPress={onDismiss} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  banner: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tints.peach.muted,
    backgroundColor: tints.peach.background,
  },
  link: { flex: 1, paddingHorizontal: gaps[16], paddingVertical: gaps[12] },
  compactLink: { justifyContent: 'center', paddingHorizontal: gaps[12], paddingVertical: 0 },
  linkText: { color: tints.peach.foreground, textDecorationLine: 'underline' },
}));
