import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { INTERPRETER_PATH, TOOL_DIRECTORY } from './paths';

/** Runs `scriptName` in the tool's virtual environment with `input` on stdin; returns stdout. */
export function runPython(
  scriptName: string,
  args: string[],
  input: string | Float32Array
): string {
  const scriptPath = path.join(TOOL_DIRECTORY, 'python', scriptName);
  return execFileSync(INTERPRETER_PATH, [scriptPath, ...args], { input, encoding: 'utf8' });
}
