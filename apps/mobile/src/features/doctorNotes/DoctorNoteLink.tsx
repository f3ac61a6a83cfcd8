import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui';

export function DoctorNoteLink() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        label="A note for my doctor"
        description="One page that says how things are."
        icon="stethoscope"
        tintName="sky"
        onPress={() => navigation.navigate('DoctorNotes')}
      />
    </RowGroup>
  );
}
