import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findPermissionViolations } from './permissionRules';

const readText = (filePath) => readFileSync(path.resolve(__dirname, '../..', filePath), 'utf8');

const PRIVACY_PAGE = readText('docs/privacy.md');
const PERMISSIONS = readText('apps/mobile/android/app/src/main/AndroidManifest.xml').match(
  /android\.permission\.\w+/g
);

test("the privacy page discloses the manifest's permissions, apart from AndroidX's own", () => {
  const permissions = [
    ...PERMISSIONS,
    'app.linden.mobile.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
  ];
  expect(findPermissionViolations(permissions, PRIVACY_PAGE)).toEqual([]);
});

test('reports a permission that a library adds', () => {
  expect(
    findPermissionViolations([...PERMISSIONS, 'android.permission.INTERNET'], PRIVACY_PAGE)
  ).toEqual([expect.stringContaining('INTERNET')]);
});

test('reports a permission that the page no longer mentions', () => {
  expect(findPermissionViolations(PERMISSIONS, PRIVACY_PAGE.replace(/vibration/gi, ''))).toEqual([
    expect.stringContaining('VIBRATE'),
  ]);
});

test('does not pass an empty list', () => {
  expect(findPermissionViolations([], PRIVACY_PAGE)).toHaveLength(PERMISSIONS.length);
});
