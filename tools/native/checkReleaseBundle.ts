import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleViolations, MAX_BYTECODE_BYTES } from './bundleRules';
import {
  OUTPUT_DIRECTORY,
  type Platform,
  ROOT_DIRECTORY,
  runReactNativeScript,
} from './reactNativeCli';

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

export const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Builds and compiles the release bundle, and returns one message per violated rule. */
export function checkReleaseBundle(platform: Platform): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // The same options as the Gradle and Xcode release builds.
  runReactNativeScript(['cli.js', 'bundle', '--reset-cache'], {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform, 'assets'),
  });
  execFileSync(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    ...HERMES_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, source));
  assert(
    sourcePaths.includes('apps/mobile/index.js'),
    `${sourceMapPath} does not list the entry file`
  );

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: bytecode is ${formatMegabytes(bytecodeBytes)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}`
  );

  return findBundleViolations(sourcePaths, bytecodeBytes);
}
