import { NOT_EASED_GUIDANCE, SUPERVISION_REASONS } from '@linden/shared';

import { AppText, Surface } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

export function SupervisionAdvice() {
  const styles = useStyles();
  return (
    <Surface tintName="peach">
      <AppText variant="bodyStrong" role="heading">
        {NOT_EASED_GUIDANCE.supervision}
      </AppText>
      {SUPERVISION_REASONS.map((reason) => (
        <AppText key={reason} style={styles.reason}>
          {reason}
        </AppText>
      ))}
    </Surface>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  reason: { paddingTop: gaps[12], borderTopWidth: 1, borderTopColor: tints.peach.muted },
}));
