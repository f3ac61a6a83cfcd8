import { CARE_GUIDE_SCRIPTS } from '../care/guideScripts';
import { STEPS } from '../lessons';
import { WEEKLY_NOTES } from '../notes';
import { PRACTICES } from '../practices';
import { READINGS } from '../readings';
import { renderTemplate, splitParagraphs } from '../templates';
import type { NarrationScript, ScriptSegment, TemplateText } from '../types';
import { CUE_SCRIPTS } from './cues';
import { LESSON_SCRIPTS } from './lessons';

const PARAGRAPH_PAUSE_SEC = 1.5;

interface ScriptSource {
  audioAsset: string;
  loadSegments: () => readonly ScriptSegment[];
}

function createReadingSegments(title: string, body: TemplateText): ScriptSegment[] {
  const spokenTitle = /\?"?$/.test(title) ? title : `${title}.`;
  const paragraphs = splitParagraphs(renderTemplate(body, null));
  return [spokenTitle, ...paragraphs].map((text) => ({ text, pauseSec: PARAGRAPH_PAUSE_SEC }));
}

function listScriptSources(): ScriptSource[] {
  return [
    ...[...CUE_SCRIPTS, ...LESSON_SCRIPTS, ...CARE_GUIDE_SCRIPTS].map(
      ({ audioAsset, segments }) => ({
        audioAsset,
        loadSegments: () => segments,
      })
    ),
    ...PRACTICES.map(({ audioAsset, loadDetails }) => ({
      audioAsset,
      loadSegments: () => loadDetails().segments,
    })),
    ...STEPS.filter((step) => step.type === 'read').map(({ audioAsset, title, body }) => ({
      audioAsset,
      loadSegments: () => createReadingSegments(title, body),
    })),
    ...READINGS.map(({ audioAsset, title, loadDetails }) => ({
      audioAsset,
      loadSegments: () => createReadingSegments(title, loadDetails().body),
    })),
    ...WEEKLY_NOTES.map(({ audioAsset, title, loadBody }) => ({
      audioAsset,
      loadSegments: () => createReadingSegments(title, loadBody()),
    })),
  ];
}

function loadScript({ audioAsset, loadSegments }: ScriptSource): NarrationScript {
  return { audioAsset, segments: loadSegments() };
}

/** Loads the text of every recording. For tools and tests; a screen uses getNarrationScript. */
export function listNarrationScripts(): NarrationScript[] {
  return listScriptSources().map(loadScript);
}

export function getNarrationScript(audioAsset: string): NarrationScript {
  const source = listScriptSources().find((candidate) => candidate.audioAsset === audioAsset);
  if (!source) throw new Error(`Unknown audioAsset: ${audioAsset}`);
  return loadScript(source);
}
