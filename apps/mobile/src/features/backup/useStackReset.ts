import {
  useNavigation,
  usePreventRemoveContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';

import { useProfile } from '@/hooks';

/**
 * Returns a function that closes the focused screen and resets the stack to Home, or to Welcome
 * without a profile. A form with unsaved changes stays open, with the screens that lead to it.
 */
export function useStackReset(): () => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { preventedRoutes } = usePreventRemoveContext();
  const rootName = useProfile().profile?.onboardingDone ? 'Tabs' : 'Welcome';

  return () => {
    const { routes } = navigation.getState();
    const coveredRoutes = routes.slice(0, -1).filter(({ name }) => name !== rootName);
    const lastFormIndex = coveredRoutes.findLastIndex(
      ({ key }) => preventedRoutes[key]?.preventRemove
    );
    const keptRoutes = coveredRoutes
      .slice(0, lastFormIndex + 1)
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({ index: keptRoutes.length, routes: [{ name: rootName }, ...keptRoutes] });
  };
}
