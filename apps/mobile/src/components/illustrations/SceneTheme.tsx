import { useMemo, type ReactNode } from 'react';

import { useAppTheme, type TintName } from '@/theme';
import { getSceneColors } from '@/theme/sceneColors';

import { SceneContext } from './SceneContext';

/** Supplies colors to illustration parts that are drawn outside a Scene. */
export function SceneTheme({ tintName, children }: { tintName: TintName; children: ReactNode }) {
  const { isDark } = useAppTheme();
  const sceneTheme = useMemo(
    () => ({ colors: getSceneColors(tintName, isDark), isDark }),
    [tintName, isDark]
  );
  return <SceneContext value={sceneTheme}>{children}</SceneContext>;
}
