// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { checkReleaseBundle } from './checkReleaseBundle';
import { OUTPUT_DIRECTORY, PLATFORMS } from './reactNativeCli';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PLATFORMS) {
  mkdirSync(path.join(OUTPUT_DIRECTORY, platform), { recursive: true });
  checkAutolinking(platform);
  checkCodegen(platform);
  for (const violation of checkReleaseBundle(platform)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
