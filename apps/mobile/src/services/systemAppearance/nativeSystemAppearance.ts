import { Appearance } from 'react-native';

import type { SystemAppearance } from './SystemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
