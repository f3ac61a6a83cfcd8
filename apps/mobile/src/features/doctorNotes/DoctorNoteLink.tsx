import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui';

export function DoctorNoteLink() {
  const navigation = useNavigation();
  return (
    <RowGroup tintName="sky">
      <LinkRow
        label="A note for my doctor"
        description="One page to take with you."
        icon="stethoscope"
        tintName="sky"
        onPress={() => navigation.navigate('DoctorNotes')}
      />
    </RowGroup>
  );
}
