import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Column, Surface } from '@/components/ui';

export const NOTE_TITLE = 'Your note for a hard day';

export function HardDayNoteCard() {
  const navigation = useNavigation();
  return (
    <Surface tintName="amber">
      <Column gap={4}>
        <AppText variant="footnoteStrong" color="textMuted">
          From you, for a day like this
        </AppText>
        <AppText variant="heading" role="heading">
          {NOTE_TITLE}
        </AppText>
      </Column>
      <AppButton
        label="Read my note"
        icon="note-text-outline"
        onPress={() => navigation.navigate('WhatHelps')}
      />
    </Surface>
  );
}

export function HardDayNoteButton() {
  const navigation = useNavigation();
  return (
    <AppButton
      label={NOTE_TITLE}
      icon="note-text-outline"
      variant="plain"
      onPress={() => navigation.navigate('WhatHelps')}
    />
  );
}
