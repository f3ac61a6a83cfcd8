// Reads the output of `apkanalyzer manifest permissions` from standard input.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findPermissionViolations } from './permissionRules';
import { ROOT_DIRECTORY } from './reactNativeCli';

const STDIN_DESCRIPTOR = 0;

const permissions = readFileSync(STDIN_DESCRIPTOR, 'utf8').match(/\S+/g) ?? [];
const privacyPage = readFileSync(path.join(ROOT_DIRECTORY, 'docs/privacy.md'), 'utf8');

console.log(permissions.join('\n'));
for (const violation of findPermissionViolations(permissions, privacyPage)) {
  console.error(violation);
  process.exitCode = 1;
}
