import { PRACTICES, type PracticeId } from './practices';
import { READINGS, type ReadingId } from './readings';
import { TOPICS, type TopicId } from './topics';
import type { SceneDeclaration } from './types';

/** The id of anything that declares its own scene. */
export type SceneId = PracticeId | ReadingId | TopicId;

export function getDeclaredScene(sceneId: SceneId): SceneDeclaration {
  const hasSceneId = ({ id }: { id: string }) => id === sceneId;
  const owner = PRACTICES.find(hasSceneId) ?? TOPICS.find(hasSceneId) ?? READINGS.find(hasSceneId);
  if (!owner) throw new Error(`Unknown sceneId: ${sceneId}`);
  return owner.scene;
}
