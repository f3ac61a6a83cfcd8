import { getDeclaredScene, type SceneDeclaration, type SceneId } from '@linden/shared';
import type { ComponentType } from 'react';

import * as artworks from './scenes';

/** Readings, practices and topics declare their scenes with their content. */
export const SCREEN_SCENES = {
  L1: { artwork: 'RootedLinden', tint: 'teal' },
  L2: { artwork: 'LeavesOnStream', tint: 'sky' },
  L3: { artwork: 'WateredSeedlings', tint: 'amber' },
  L4: { artwork: 'ArmchairAndBlanket', tint: 'rose' },
  L5: { artwork: 'WideSky', tint: 'violet' },

  griefFloodsIn: { artwork: 'LighthouseInSwell', tint: 'teal' },
  thoughtsThatCircle: { artwork: 'Eddy', tint: 'sky' },
  grievingAndLiving: { artwork: 'RainAndSun', tint: 'amber' },
  harshVoice: { artwork: 'RoseAmongThorns', tint: 'rose' },
  enoughForToday: { artwork: 'SoupUnderLamp', tint: 'rose' },
  littleAtATime: { artwork: 'WindowAjar', tint: 'violet' },
  moreHelp: { artwork: 'StakedSapling', tint: 'violet' },

  rain: { artwork: 'RainOnWindow', tint: 'night' },
  sea: { artwork: 'LighthouseInSwell', tint: 'night' },
  wind: { artwork: 'LakesideLinden', tint: 'night' },
  hum: { artwork: 'BedsideLamp', tint: 'night' },

  welcome: { artwork: 'LakesideLinden', tint: 'teal' },
  emptyJournal: { artwork: 'OpenJournal', tint: 'teal' },
  emptyThoughts: { artwork: 'StillPond', tint: 'sky' },
  emptyValues: { artwork: 'SeedlingOnSill', tint: 'amber' },
  emptyHistory: { artwork: 'OpenGate', tint: 'teal' },
  emptyFavorites: { artwork: 'RibbonedBooks', tint: 'rose' },
  remembering: { artwork: 'PhotosOnLine', tint: 'rose' },
  letterToSelf: { artwork: 'OneOpenEnvelope', tint: 'violet' },
  myWeek: { artwork: 'BreakfastTray', tint: 'amber' },
  avoidance: { artwork: 'OpenGate', tint: 'violet' },
  locked: { artwork: 'ClaspedJournal', tint: 'teal' },
  error: { artwork: 'LooseYarn', tint: 'peach' },
  backup: { artwork: 'KeepsakeBox', tint: 'sky' },
} as const satisfies Record<string, SceneDeclaration & { artwork: keyof typeof artworks }>;

type ScreenSceneId = keyof typeof SCREEN_SCENES;

export type IllustrationId = SceneId | ScreenSceneId;

function isScreenSceneId(id: IllustrationId): id is ScreenSceneId {
  return id in SCREEN_SCENES;
}

export function getIllustration(id: IllustrationId): SceneDeclaration & { Artwork: ComponentType } {
  const scene = isScreenSceneId(id) ? SCREEN_SCENES[id] : getDeclaredScene(id);
  const artworksByName: Record<string, ComponentType> = artworks;
  const Artwork = artworksByName[scene.artwork];
  if (!Artwork) throw new Error(`Unknown artwork "${scene.artwork}" in the scene of ${id}`);
  return { ...scene, Artwork };
}
