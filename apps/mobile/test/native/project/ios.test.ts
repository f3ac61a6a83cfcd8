import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { listCaptures, listFiles, parseXmlFile, readText, resolveAppPath } from './projectFiles';
import { resolveShortcuts } from './resolveShortcuts';

const PROJECT_PATH = 'ios/Linden.xcodeproj/project.pbxproj';
const SCHEME_PATH = 'ios/Linden.xcodeproj/xcshareddata/xcschemes/Linden.xcscheme';
const CATALOG_DIRECTORY = 'ios/Linden/Images.xcassets';

const infoPlist = plist.parse(readText('ios/Linden/Info.plist'));
const sections = xcode.project(resolveAppPath(PROJECT_PATH)).parseSync().hash.project.objects;
const objectsById = Object.assign({}, ...Object.values(sections));

const listObjects = (type) => Object.values(objectsById).filter(({ isa }) => isa === type);
const listFileNames = (directory, pattern) =>
  listFiles(directory, pattern)
    .map((filePath) => path.basename(filePath))
    .sort();

function listBuildPhaseFileNames(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map(({ value }) => objectsById[objectsById[value].fileRef].name).sort();
}

test.each([PROJECT_PATH, SCHEME_PATH])('every object id in %s is defined', (filePath) => {
  const objectIds = listCaptures(readText(filePath), /\b([0-9A-F]{24})\b/g);
  expect(objectIds.filter((objectId) => !objectsById[objectId])).toEqual([]);
});

test('every file reference exists', () => {
  const missingPaths = listObjects('PBXFileReference')
    // The build and CocoaPods create the others.
    .filter(
      (reference) => reference.sourceTree === '"<group>"' && !reference.path.includes('Pods-')
    )
    .map((reference) => resolveAppPath('ios', reference.path))
    .filter((filePath) => !existsSync(filePath));
  expect(missingPaths).toEqual([]);
});

test('every source file is compiled', () => {
  expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toEqual(
    listFileNames('ios/Linden', /\.(m|swift)$/)
  );
});

test('every resource is bundled', () => {
  expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
    listFileNames('ios/Linden', /\.(storyboard|xcassets|xcprivacy)$/)
  );
});

test("AVFoundation is linked, which react-native-sound's podspec omits", () => {
  expect(listBuildPhaseFileNames('PBXFrameworksBuildPhase')).toContain('AVFoundation.framework');
});

test('the icon shortcuts have the URLs that the app handles', () => {
  const urls = infoPlist.UIApplicationShortcutItems.map(
    (item) => item.UIApplicationShortcutItemType
  );
  expect(resolveShortcuts(urls)).toEqual(['CalmNow', 'HelpNow']);
});

test('the share adapter sets the key that the scene delegate reads', () => {
  const [key] = listCaptures(readText('ios/Linden/SceneDelegate.swift'), /forKey: "(\w+)"/g);
  expect(readText('src/services/files/shareSheet.ts')).toContain(`Settings.set({ ${key}:`);
});

test('the audio adapter calls the module and method that the app exports', () => {
  const source = readText('ios/Linden/LindenAudioSession.m');
  const [moduleName] = listCaptures(source, /@implementation (\w+)/g);
  const [methodName] = listCaptures(source, /RCT_EXPORT_METHOD\((\w+)/g);
  expect(readText('src/services/audio/audioSession.ts')).toMatch(
    new RegExp(`NativeModules\\W+${moduleName}\\b.*\\.${methodName}\\(`)
  );
});

test("the switcher cover takes the main window's color scheme", () => {
  expect(readText('ios/Linden/SceneDelegate.swift')).toContain(
    'cover.overrideUserInterfaceStyle = window?.overrideUserInterfaceStyle'
  );
});

test('the version matches package.json', () => {
  expect(listCaptures(readText(PROJECT_PATH), /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('the scene delegate starts the registered component', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(readText(`ios/Linden/${className}.swift`)).toContain(`withModuleName: "${appName}"`);
});

test('Info.plist has the keys that the adapters depend on', () => {
  expect(infoPlist).toMatchObject({
    CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.json'] }],
    LSApplicationQueriesSchemes: ['tel', 'sms'],
    LSSupportsOpeningDocumentsInPlace: false,
    NSFaceIDUsageDescription: expect.stringContaining('Face ID'),
    RNNitroSQLite_DatabaseLocation: 'ApplicationSupport',
  });
});

test('Info.plist registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual([
    ...listFileNames('assets/fonts', /\.ttf$/),
    'MaterialDesignIcons.ttf',
  ]);
});

test('the privacy manifest declares no collection or tracking', () => {
  expect(plist.parse(readText('ios/Linden/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the asset catalog lists exactly the images that it contains', () => {
  const listedPaths = listFiles(CATALOG_DIRECTORY, /Contents\.json$/).flatMap((contentsPath) => {
    const { images = [] } = JSON.parse(readText(contentsPath));
    return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
  });
  expect(listedPaths.sort()).toEqual(listFiles(CATALOG_DIRECTORY, /\.png$/).sort());
});

test('the launch screen uses assets that exist', () => {
  const [resources] = parseXmlFile('ios/Linden/LaunchScreen.storyboard').document[0].resources;
  expect(readdirSync(resolveAppPath(CATALOG_DIRECTORY))).toEqual(
    expect.arrayContaining([
      ...resources.image.map(({ name }) => `${name}.imageset`),
      ...resources.namedColor.map(({ name }) => `${name}.colorset`),
    ])
  );
});

test('the asset build phase copies every recording and font', () => {
  const phase = listObjects('PBXShellScriptBuildPhase').find(
    ({ name }) => name === '"Copy recordings and fonts"'
  );
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'linden-'));
  try {
    execFileSync('/bin/sh', ['-c', JSON.parse(phase.shellScript)], {
      env: {
        PATH: process.env.PATH,
        SRCROOT: resolveAppPath('ios'),
        TARGET_BUILD_DIR: buildDirectory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: '.',
      },
    });
    expect(readdirSync(buildDirectory).sort()).toEqual(listFileNames('assets', /\.(m4a|ttf)$/));
  } finally {
    rmSync(buildDirectory, { recursive: true });
  }
});
