import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that removes this screen. goBack() would remove whichever screen is on top. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key: source } = useRoute();
  return () =>
    navigation.dispatch((state) => ({ ...StackActions.pop(), source, target: state.key }));
}
