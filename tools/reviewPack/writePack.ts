import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toLocalDate } from '../../packages/shared/src';
import { AUDIO_DIRECTORY } from '../audio/audioPaths';
import { createPages, STYLESHEET_FILE_NAME } from './pages';
import { AUDIO_SUBDIRECTORY } from './recordings';

const FONT_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/fonts');

/** Replaces outputDirectory with a pack that refers to no file outside it. */
export function writePack(outputDirectory: string): void {
  const pages = createPages(toLocalDate(new Date()));
  const assetPaths = {
    [AUDIO_SUBDIRECTORY]: AUDIO_DIRECTORY,
    fonts: FONT_DIRECTORY,
    [STYLESHEET_FILE_NAME]: path.join(__dirname, STYLESHEET_FILE_NAME),
  };

  rmSync(outputDirectory, { recursive: true, force: true });
  for (const [name, sourcePath] of Object.entries(assetPaths)) {
    cpSync(sourcePath, path.join(outputDirectory, name), { recursive: true });
  }
  for (const [fileName, markup] of pages) {
    writeFileSync(path.join(outputDirectory, fileName), markup);
  }
}
