import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton, Column, SafetyBanner } from '@/components/ui';
import { useSelfHarmCheck } from '@/hooks';

import type { EntryForm } from './useEntryForm';

interface FooterProps {
  /** Puts the safety banner beside Save instead of above it. */
  isCompact: boolean;
  saveVariant?: 'primary' | 'secondary';
  onSave: () => void;
}

const FooterContent = memo(function FooterContent({
  showsSafetyBanner,
  isCompact,
  saveVariant = 'primary',
  onSave,
}: FooterProps & { showsSafetyBanner: boolean }) {
  return (
    <Column gap={8} style={showsSafetyBanner && isCompact && styles.compact}>
      {showsSafetyBanner && <SafetyBanner isCompact={isCompact} />}
      <AppButton label="Save" variant={saveVariant} onPress={onSave} />
    </Column>
  );
});

export function EditorFooter({ form, ...footerProps }: FooterProps & { form: EntryForm }) {
  const hasSelfHarmMention = useSelfHarmCheck(useStore(form.store, (state) => state.values.text));
  return <FooterContent showsSafetyBanner={hasSelfHarmMention} {...footerProps} />;
}

const styles = StyleSheet.create({ compact: { flexDirection: 'row' } });
