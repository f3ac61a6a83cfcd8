import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppButton, AppText, Row } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { layoutMetrics, useAppTheme } from '@/theme';

import type { ThoughtForm } from './useThoughtForm';

const SAVED_MESSAGE = 'Your thought is saved in the Journal tab.';

interface SaveThoughtButtonProps {
  form: ThoughtForm;
  variant: 'primary' | 'secondary';
}

/** Becomes a confirmation once the write has succeeded. */
export function SaveThoughtButton({ form, variant }: SaveThoughtButtonProps) {
  const { colors } = useAppTheme();
  // In the help stage this announcement would interrupt the offer of help.
  useAnnouncement(form.isSaved && form.stage.name !== 'help' ? SAVED_MESSAGE : null);

  if (!form.isSaved) {
    return <AppButton label="Save thought" variant={variant} onPress={form.saveThought} />;
  }
  return (
    <Row gap={8} style={styles.confirmation}>
      <Glyph name="check-circle" color={colors.primary} />
      <AppText color="primaryText" maxScale={1.3} style={styles.message}>
        {SAVED_MESSAGE}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  confirmation: { minHeight: layoutMetrics.controlHeight, justifyContent: 'center' },
  message: { flexShrink: 1 },
});
