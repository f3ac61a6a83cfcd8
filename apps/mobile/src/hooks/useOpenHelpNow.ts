import { createRecordId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Opens Help now at its top, even from a sheet over Help now. Back returns to the caller. */
export function useOpenHelpNow() {
  const navigation = useNavigation();
  return () => {
    Keyboard.dismiss();
    navigation.navigate('HelpNow', { visitId: createRecordId() });
  };
}
