import type { LocalDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

/** Returns a handler that opens a new check-in for localDate, which must not be after today. */
export function useStartCheckIn(localDate: LocalDate, today: LocalDate) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('CheckIn', localDate < today ? { earlierDate: localDate } : undefined);
}
