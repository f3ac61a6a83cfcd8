import type { LessonId, SceneId } from '@linden/shared';
import type { ComponentType } from 'react';

import type { TintName } from '@/theme';

import { LakesideLinden } from './scenes/covers';

export type IllustrationId =
  | SceneId
  | LessonId
  | 'welcome'
  | 'emptyJournal'
  | 'emptyThoughts'
  | 'emptyValues'
  | 'emptyHistory'
  | 'emptyFavorites'
  | 'locked'
  | 'error'
  | 'backup';

type Illustration = readonly [artwork: ComponentType, defaultTint: TintName | 'night'];

export const ILLUSTRATIONS: Partial<Record<IllustrationId, Illustration>> & {
  welcome: Illustration;
} = {
  welcome: [LakesideLinden, 'teal'],
};
