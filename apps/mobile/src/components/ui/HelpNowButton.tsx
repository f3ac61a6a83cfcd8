import { Glyph } from '@/components/icons/Glyph';
import { useOpenHelpNow } from '@/hooks';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Keeps both header controls on one line at a width of 320 points. */
export const HEADER_MAX_SCALE = 1.3;

export function HelpNowButton() {
  const styles = useStyles();
  const { tints } = useAppTheme();
  const openHelpNow = useOpenHelpNow();
  return (
    <Touchable
      accessibilityLabel="Help now"
      isRepeatable
      onPress={openHelpNow}
      style={styles.button}
    >
      <Glyph name="lifebuoy" color={tints.peach.foreground} size={22} />
      <AppText variant="bodyStrong" maxScale={HEADER_MAX_SCALE} style={styles.label}>
        Help now
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[8],
    paddingHorizontal: gaps[12],
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tints.peach.muted,
    backgroundColor: tints.peach.background,
  },
  label: { color: tints.peach.foreground },
}));
