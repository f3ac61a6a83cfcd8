import { useNavigation } from '@react-navigation/native';

import { OfferCard } from '@/components/cards';
import { AppButton } from '@/components/ui';

export const NOTE_TITLE = 'Your note for a hard day';

export function HardDayNoteCard() {
  const navigation = useNavigation();
  return (
    <OfferCard
      tintName="amber"
      caption="From you"
      title={NOTE_TITLE}
      action={{ label: 'Read my note', onPress: () => navigation.navigate('WhatHelps') }}
      otherActions={[]}
    />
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
