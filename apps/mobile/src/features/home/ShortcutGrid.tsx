import { isTaskListOffered, type LocalDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Surface, Touchable } from '@/components/ui';
import { useProfile, useSettings } from '@/hooks';
import { createStyleHook, gaps, layoutMetrics, radii, useAppTheme } from '@/theme';

const MIN_CELL_WIDTH = 159;

const SHORTCUTS = [
  { label: 'Hard moments', icon: 'weather-rainy', tintName: 'peach', routeName: 'HardMoments' },
  { label: 'Find support', icon: 'magnify', tintName: 'sky', routeName: 'FindSupport' },
  { label: 'Nights', icon: 'weather-night', tintName: 'violet', routeName: 'Nights' },
  { label: 'Remembering', icon: 'flower-outline', tintName: 'rose', routeName: 'Remembering' },
  {
    label: 'Things to sort out',
    icon: 'clipboard-text-outline',
    tintName: 'amber',
    routeName: 'ThingsToSortOut',
  },
] as const;

export const ShortcutGrid = memo(function ShortcutGrid({ today }: { today: LocalDate }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { tints } = useAppTheme();
  const [rememberingSettings] = useSettings('rememberingSettings');
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const { profile } = useProfile();
  const offersTaskList = profile && isTaskListOffered(estimatedLossDate, profile.createdAt, today);
  const hiddenRouteNames = [
    !rememberingSettings.isShown && 'Remembering',
    !offersTaskList && 'ThingsToSortOut',
  ];
  const shortcuts = SHORTCUTS.filter(({ routeName }) => !hiddenRouteNames.includes(routeName));

  return (
    <Surface style={styles.surface}>
      <View style={styles.grid}>
        {shortcuts.map(({ label, icon, tintName, routeName }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            style={styles.cell}
            onPress={() => navigation.navigate(routeName)}
          >
            <Glyph name={icon} color={tints[tintName].foreground} />
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Surface>
  );
});

const useStyles = createStyleHook(({ colors, textScale, isLargeText }) => ({
  surface: { padding: 0 },
  // The background shows through the gaps as dividers.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  cell: {
    minHeight: layoutMetrics.controlHeight,
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : MIN_CELL_WIDTH * textScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[8],
    paddingLeft: gaps[12],
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
