import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppText, Touchable } from '@/components/ui';
import { createStyleHook, radii, boxShadows, layoutMetrics, gaps, useAppTheme } from '@/theme';
import type { TabRoutes } from '@/types/routes';

const TABS: { name: keyof TabRoutes; icon: GlyphName; selectedIcon: GlyphName }[] = [
  { name: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  {
    name: 'Lessons',
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  { name: 'Journal', icon: 'notebook-outline', selectedIcon: 'notebook' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <Touchable
              key={name}

              // VoiceOver has no trait for the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              accessibilityLabel={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.primaryContainer : colors.card },
                ]}
              >
                <Glyph name={isSelected ? selectedIcon : icon} color={colors[color]} size={26} />
              </View>
              <AppText variant="footnoteStrong" color={color} maxScale={1.2}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.card, boxShadow: boxShadows.tabBar },
  tabList: { width: '100%', maxWidth: layoutMetrics.maxContentWidth, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: gaps[8], paddingBottom: gaps[4] },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
