import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  type Platform,
  ROOT_DIRECTORY,
  runReactNativeScript,
} from './reactNativeCli';

interface PackageJson {
  name: string;
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

function readPackageJson(directory: string) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageJson;
}

function listNativePackages(): PackageJson[] {
  return Object.keys(readPackageJson(APP_DIRECTORY).dependencies ?? {})
    .filter((name) => name !== 'react-native')
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name))
    .filter((directory) => readdirSync(directory).some((fileName) => fileName.endsWith('.podspec')))
    .map(readPackageJson);
}

export function checkAutolinking(platform: Platform): void {
  const { dependencies } = JSON.parse(
    runReactNativeScript(['cli.js', 'config'], { platform })
  ) as AutolinkingConfig;
  const packages = listNativePackages();
  for (const { name } of packages) {
    assert(dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  console.log(`${platform}: autolinked ${packages.length} packages`);
}

export function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  // Without forceOutputPath, which the CLI lacks, the core specs are written into node_modules.
  runReactNativeScript(['scripts/generate-codegen-artifacts.js'], {
    path: APP_DIRECTORY,
    targetPlatform: platform,
    outputPath,
    forceOutputPath: 'true',
  });

  const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  const specNames = listNativePackages().flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
  for (const specName of specNames) {
    assert(
      generatedPaths.some((generatedPath) => generatedPath.includes(specName)),
      `Codegen produced no ${platform} output for ${specName}`
    );
  }
  console.log(`${platform}: generated ${specNames.length} native specs`);
}
