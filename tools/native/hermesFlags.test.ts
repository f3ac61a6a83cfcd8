import { accessSync, constants, readFileSync } from 'node:fs';
import path from 'node:path';

import { HERMES_FLAGS } from './checkReleaseBundle';
import { APP_DIRECTORY } from './reactNativeCli';

const readAppFile = (filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');

test('Gradle compiles with the flags of the size check', () => {
  const [, flagList] = /hermesFlags = (\[.*\])/.exec(readAppFile('android/app/build.gradle'));
  expect(JSON.parse(flagList)).toEqual(HERMES_FLAGS);
});

test('Xcode compiles through an executable script that strips function names', () => {
  expect(readAppFile('ios/.xcode.env')).toContain('export HERMES_CLI_PATH="$SRCROOT/hermesc.sh"');
  expect(readAppFile('ios/hermesc.sh')).toContain('-fstrip-function-names "$@"');
  expect(() =>
    accessSync(path.join(APP_DIRECTORY, 'ios/hermesc.sh'), constants.X_OK)
  ).not.toThrow();
});
