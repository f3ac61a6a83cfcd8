import { existsSync } from 'node:fs';
import path from 'node:path';

import { name as appName } from '../../../app.json';
import { dependencies } from '../../../package.json';
import { listCaptures, listFiles, parseXmlFile, readText, resolveAppPath } from './projectFiles';
import { resolveShortcuts } from './resolveShortcuts';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/linden/mobile`;

/** Declared inside the prebuilt core library of this Notifee version. */
const NOTIFEE_CORE = {
  version: '9.1.8',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

const [manifest] = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const [applicationId] = listCaptures(
  readText('android/app/build.gradle'),
  /applicationId = "(.+)"/g
);

function listPermissions(manifestPath, mergeRule) {
  const elements = parseXmlFile(manifestPath).manifest[0]['uses-permission'] ?? [];
  return elements
    .filter(({ node = 'merge' }) => node === mergeRule)
    .map(({ name }) => name.replace('android.permission.', ''));
}

function listLibraryManifests() {
  return Object.keys(dependencies)
    .map((name) => resolveAppPath('../../node_modules', name, 'android/src/main'))
    .filter(existsSync)
    .flatMap((directory) => listFiles(directory, /^AndroidManifest.*\.xml$/));
}

function listResourceNames() {
  return listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap((filePath) => {
    const { dir, name } = path.parse(filePath);
    const [directoryType] = path.basename(dir).split('-');
    if (directoryType !== 'values') return `${directoryType}/${name}`;

    const [resources] = parseXmlFile(filePath).resources;
    return Object.keys(resources).flatMap((type) =>
      resources[type].map((element) => `${type}/${element.name}`)
    );
  });
}

test('every XML file is well-formed', () => {
  expect(() => listFiles('android/app/src', /\.xml$/).map(parseXmlFile)).not.toThrow();
});

test('every referenced resource exists', () => {
  const xml = listFiles(MAIN_DIRECTORY, /\.xml$/)
    .map(readText)
    .join('\n');
  // AppCompat supplies the abc_ resources.
  const references = listCaptures(xml, /@(\w+\/(?!abc_)\w+)/g);
  expect(listResourceNames()).toEqual(expect.arrayContaining(references));
});

test('the notification icon exists', () => {
  const adapterSource = readText('src/services/notifications/notifeeNotificationScheduler.ts');
  const [iconName] = listCaptures(adapterSource, /smallIcon: '(\w+)'/g);
  expect(listResourceNames()).toContain(`drawable/${iconName}`);
});

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle', 'app/bundled-assets.gradle'])(
  'every path in %s exists',
  (fileName) => {
    const references = listCaptures(
      readText(`android/${fileName}`),
      /\b(?:file|uri|includeBuild)\("([^"]+)"\)/g
    );
    const missingPaths = references.filter(
      (reference) => !existsSync(resolveAppPath('android', path.dirname(fileName), reference))
    );
    expect(references).not.toEqual([]);
    expect(missingPaths).toEqual([]);
  }
);

test.each([application, ...application.activity].map(({ name }) => name))(
  'the manifest class %s exists',
  (relativeName) => {
    const className = relativeName.slice(1);
    expect(readText(`${KOTLIN_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
  }
);

test('MainActivity starts the registered component', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`
  );
});

test('the Notifee permission list is for the installed version', () => {
  expect(dependencies['@notifee/react-native']).toBe(NOTIFEE_CORE.version);
});

test('the release build keeps only the permissions that the app needs', () => {
  const manifestPaths = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...listLibraryManifests()];
  const merged = new Set([
    ...NOTIFEE_CORE.permissions,
    ...manifestPaths.flatMap((manifestPath) => listPermissions(manifestPath, 'merge')),
  ]);
  const removed = listPermissions('android/app/src/release/AndroidManifest.xml', 'remove');

  expect([...merged].filter((name) => !removed.includes(name)).sort()).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test.each(['tel', 'sms'])('the manifest queries VIEW intents for %s', (scheme) => {
  expect(manifest.queries[0].intent).toContainEqual({
    action: [{ name: 'android.intent.action.VIEW' }],
    data: [{ scheme }],
  });
});

test('the activity opens JSON content', () => {
  const viewFilter = activity['intent-filter'].find(
    ({ action }) => action[0].name === 'android.intent.action.VIEW'
  );
  expect(viewFilter.data).toEqual(
    expect.arrayContaining([{ scheme: 'content' }, { mimeType: 'application/json' }])
  );
});

test('the activity accepts a shared JSON file', () => {
  const sendFilter = activity['intent-filter'].find(
    ({ action }) => action[0].name === 'android.intent.action.SEND'
  );
  expect(sendFilter.data).toContainEqual({ mimeType: 'application/json' });
});

test('the share sheet excludes the application id', () => {
  expect(readText('src/services/files/shareSheet.ts')).toContain(`'${applicationId}'`);
});

test('the app listens for every event that MainActivity emits', () => {
  const eventNames = listCaptures(
    readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`),
    /emitDeviceEvent\("(\w+)"\)/g
  );
  const source = listFiles('src', /(?<!\.test)\.ts$/)
    .map(readText)
    .join('\n');
  expect(eventNames).not.toEqual([]);
  expect(eventNames.filter((eventName) => !source.includes(`'${eventName}'`))).toEqual([]);
});

describe('icon shortcuts', () => {
  const [{ shortcut }] = parseXmlFile(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`).shortcuts;
  const intents = shortcut.map(({ intent }) => intent[0]);

  test('have the URLs that the app handles', () => {
    expect(resolveShortcuts(intents.map(({ data }) => data))).toEqual(['CalmNow', 'HelpNow']);
  });

  test.each(intents)('$data targets an activity outside the main task', (intent) => {
    expect(intent.targetPackage).toBe(applicationId);
    expect(application.activity).toContainEqual(
      expect.objectContaining({
        name: intent.targetClass.replace(applicationId, ''),
        taskAffinity: '',
      })
    );
  });
});

describe('backup rules', () => {
  const databaseRule = { domain: 'file', path: 'database' };
  const allFilesRule = { domain: 'file', path: '.' };

  function readRules(directory, reference, rootName) {
    return parseXmlFile(`${MAIN_DIRECTORY}/res/${directory}/${path.basename(reference)}.xml`)[
      rootName
    ][0];
  }

  test('Android 12 and later copy the database only by device transfer', () => {
    const rules = readRules('xml', application.dataExtractionRules, 'data-extraction-rules');
    expect(rules['cloud-backup'][0].exclude).toContainEqual(allFilesRule);
    expect(rules['device-transfer']).toEqual([{ include: [databaseRule] }]);
  });

  test('Android 9 to 11 copy the database only by device transfer', () => {
    const rules = readRules('xml-v28', application.fullBackupContent, 'full-backup-content');
    expect(rules.include).toEqual([{ ...databaseRule, requireFlags: 'deviceToDeviceTransfer' }]);
  });

  test('Android 7 and 8 never copy the database', () => {
    const rules = readRules('xml', application.fullBackupContent, 'full-backup-content');
    expect(rules.exclude).toContainEqual(allFilesRule);
  });
});

test('every recording has a valid resource name', () => {
  const fileNames = listFiles('assets/audio', /\.m4a$/).map((filePath) => path.basename(filePath));
  expect(fileNames).not.toEqual([]);
  expect(fileNames.filter((fileName) => !/^[a-z][a-z0-9_]*\.m4a$/.test(fileName))).toEqual([]);
});

test("the navigation bar follows the app's night mode, not the system's", () => {
  const source = readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`);
  expect(listCaptures(source, /([\w.]+)\.uiMode/g)).toEqual(['resources.configuration']);
});
