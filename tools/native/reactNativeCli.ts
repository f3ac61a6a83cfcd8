import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/native');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns stdout, and throws on a non-zero exit code. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, command, ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}
