import { useMemo, type ReactNode } from 'react';

import { useAppTheme, type TintName } from '@/theme';
import { getSceneColors } from '@/theme/sceneColors';

import { SceneContext } from './SceneContext';

/** Supplies colors to illustration parts that are drawn outside a Scene. */
export function SceneTheme({ tintName, children }: { tintName: TintName; children: ReactNode }) {
  const { isDark, isNight } = useAppTheme();
  const sceneTheme = useMemo(
    () => ({ colors: getSceneColors(tintName, isDark, isNight), isDark }),
    [tintName, isDark, isNight]
  );
  return <SceneContext value={sceneTheme}>{children}</SceneContext>;
}
