import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Row } from '@/components/ui';
import { gaps } from '@/theme';

interface SettingsDisclosureProps {
  /** The current settings, in a few words. */
  summary: string;
  children: ReactNode;
}

/** Keeps a practice's settings behind Change. */
export function SettingsDisclosure({ summary, children }: SettingsDisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return children;

  return (
    <Row gap={4}>
      <AppText style={styles.summary}>{summary}</AppText>
      <AppButton
        label="Change"
        variant="plain"
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { paddingHorizontal: gaps[8], marginRight: -gaps[8] },
});
