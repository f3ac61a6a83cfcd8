import { createContext, useContext } from 'react';

import { getSceneColors } from '@/theme/sceneColors';

export const SceneContext = createContext({ colors: getSceneColors('teal', false), isDark: false });

export function useSceneTheme() {
  return useContext(SceneContext);
}
