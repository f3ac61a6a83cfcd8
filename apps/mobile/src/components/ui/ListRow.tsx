import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { createStyleHook, radii, gaps, useAppTheme, type TintName } from '@/theme';

import { AppText } from './AppText';
import { GlyphTile } from './GlyphTile';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: GlyphName;
  tintName?: TintName;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
}

function RowContent({ label, description, icon, tintName, leading }: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {icon ? <GlyphTile icon={icon} tintName={tintName} /> : leading}
      <View style={styles.text}>
        <AppText variant="subheading">{label}</AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

function getRowLabel({ label, description }: RowContentProps): string {
  return description === undefined ? label : `${label}, ${description}`;
}

export function StaticRow(content: RowContentProps) {
  return (
    <View style={useStyles().row}>
      <RowContent {...content} />
    </View>
  );
}

export function LinkRow({
  onPress,
  trailing,
  ...content
}: RowContentProps & { onPress: () => void; trailing?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <Touchable accessibilityLabel={getRowLabel(content)} onPress={onPress} style={useStyles().row}>
      <RowContent {...content} />
      {trailing ?? <Glyph name="chevron-right" color={colors.outline} />}
    </Touchable>
  );
}

/** The whole row is the switch, so that the target is large. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={getRowLabel(content)}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>
          {isOn && <Glyph name="check-bold" color={colors.primary} size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[12],
    paddingHorizontal: gaps[16],
    paddingVertical: gaps[12],
  },
  text: { flex: 1 },
  track: {
    width: 54,
    padding: gaps[4],
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
