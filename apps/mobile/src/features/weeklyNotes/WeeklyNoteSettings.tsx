import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup, SwitchRow } from '@/components/ui';
import { presentSaveFailure, useSettings } from '@/hooks';

export function WeeklyNoteSwitch() {
  const [{ weeklyNotesEnabled }, updateHomeSettings] = useSettings('homeSettings');
  return (
    <SwitchRow
      icon="email-outline"
      tintName="amber"
      label="A note each week"
      description="On Home, new each Sunday"
      isOn={weeklyNotesEnabled}
      onChange={(isOn) =>
        void updateHomeSettings({ weeklyNotesEnabled: isOn }).catch(presentSaveFailure)
      }
    />
  );
}

export function EarlierNotesRow() {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="email-open-outline"
      tintName="amber"
      label="Earlier notes"
      onPress={() => navigation.navigate('EarlierNotes', undefined, { pop: true })}
    />
  );
}

export function WeeklyNoteSettings() {
  return (
    <RowGroup>
      <WeeklyNoteSwitch />
      <EarlierNotesRow />
    </RowGroup>
  );
}
