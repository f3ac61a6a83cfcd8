import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/native');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Runs a script of the react-native package. Returns stdout, and throws on a non-zero exit code. */
export function runReactNativeScript(
  [script, ...args]: [string, ...string[]],
  options: Record<string, string>
): string {
  const scriptPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native', script);
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [scriptPath, ...args, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}
