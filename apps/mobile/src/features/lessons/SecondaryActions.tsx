import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppButton, Row, useIsPageCramped } from '@/components/ui';
import { gaps, useAppTheme } from '@/theme';

/** In a shorter window, a second footer row leaves too little of the step. */
const MIN_PINNING_WINDOW_HEIGHT = 720;

export interface SecondaryAction {
  label: string;
  onPress: () => void;
}

interface SecondaryActionsProps {
  /** Render one at each placement. Only the one that suits the available height shows. */
  placement: 'footer' | 'content';
  actions: readonly SecondaryAction[];
}

export function SecondaryActions({ placement, actions }: SecondaryActionsProps) {
  const { isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();
  const isPinned = !useIsPageCramped() && !isLargeText && height >= MIN_PINNING_WINDOW_HEIGHT;
  if (placement !== (isPinned ? 'footer' : 'content')) return null;

  return (
    <Row wraps gap={8} style={styles[placement]}>
      {actions.map((action) => (
        <AppButton key={action.label} variant="plain" style={styles.button} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -gaps[4], marginBottom: -gaps[12] },
  content: { marginTop: 'auto' },
  button: { flexGrow: 1, minWidth: '45%' },
});
