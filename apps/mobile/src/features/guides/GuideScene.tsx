import { Scene, type IllustrationId } from '@/components/illustrations';
import { createStyleHook } from '@/theme';

/** Cropped to a strip at large text sizes, to leave room for the words. */
export function GuideScene({ sceneId }: { sceneId: IllustrationId }) {
  return <Scene sceneId={sceneId} style={useStyles().scene} />;
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  scene: { aspectRatio: isLargeText ? 2.8 : 16 / 9 },
}));
