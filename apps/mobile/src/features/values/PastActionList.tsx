import { formatCount, type Action } from '@linden/shared';
import { useState, type ReactNode } from 'react';

import { Glyph } from '@/components/icons/Glyph';
import { AppButton, AppText, Touchable } from '@/components/ui';
import { createStyleHook, gaps, useAppTheme } from '@/theme';

const PAGE_SIZE = 10;

interface PastActionListProps {
  valueLabel: string;
  actions: readonly Action[];
  renderAction: (action: Action) => ReactNode;
}

/** Collapsed at first, then expanded one page at a time. */
export function PastActionList({ valueLabel, actions, renderAction }: PastActionListProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const label = `Earlier actions (${formatCount(actions.length)})`;

  return (
    <>
      <Touchable
        accessibilityLabel={`${label} for ${valueLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.outline} />
      </Touchable>
      {actions.slice(0, visibleCount).map(renderAction)}
      {isExpanded && visibleCount < actions.length && (
        <AppButton
          label="Show more"
          accessibilityLabel={`Show more for ${valueLabel}`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gaps[16],
    paddingVertical: gaps[12],
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
}));
