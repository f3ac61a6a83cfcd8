import { formatCount, type Action, type Value } from '@linden/shared';
import { useCallback, useState, type ReactNode } from 'react';

import { Glyph } from '@/components/icons/Glyph';
import { AppButton, AppText, QueryErrorNotice, Touchable } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { createStyleHook, gaps, useAppTheme } from '@/theme';

import type { ValueSummary } from './actionQueries';

const PAGE_SIZE = 10;

interface PastActionListProps {
  value: Value;
  summary: ValueSummary;
  renderAction: (action: Action) => ReactNode;
}

function PastActionRows({ value, summary, renderAction }: PastActionListProps) {
  const { listedActions, pastCount } = summary;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // Actions finished today match the filter too, but are listed above.
  const limit = visibleCount + listedActions.length;
  const loadPage = useCallback(
    ({ action }: Repository) =>
      action.listPage({ cursor: null, limit }, { valueId: value.id, status: { not: 'planned' } }),
    [value.id, limit]
  );
  const { data: page, hasFailed, retry } = useRepositoryQuery(['action'], loadPage);

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  return (
    <>
      {page?.items
        .filter((action) => !listedActions.some(({ id }) => id === action.id))
        .slice(0, visibleCount)
        .map(renderAction)}
      {page && visibleCount < pastCount && (
        <AppButton
          label="Show more"
          accessibilityLabel={`Show more for ${value.label}`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Collapsed at first, then read one page at a time. */
export function PastActionList(props: PastActionListProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = `Earlier actions (${formatCount(props.summary.pastCount)})`;

  return (
    <>
      <Touchable
        accessibilityLabel={`${label} for ${props.value.label}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.outline} />
      </Touchable>
      {isExpanded && <PastActionRows {...props} />}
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
