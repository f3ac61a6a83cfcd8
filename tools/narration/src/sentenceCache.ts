import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hashJson } from '../../audio/hash';
import { parsePcm } from '../../audio/pcm';
import { CACHE_DIRECTORY } from './paths';
import { runPython } from './python';

function getCachePath(text: string, speed: number): string {
  return path.join(CACHE_DIRECTORY, `${hashJson({ text, speed })}.pcm`);
}

export function synthesizeUncachedSentences(sentences: string[], speed: number): void {
  const requests = sentences
    .map((text) => ({ text, speed, outputPath: getCachePath(text, speed) }))
    .filter(({ outputPath }) => !existsSync(outputPath));
  if (requests.length === 0) return;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runPython('synthesize.py', [], JSON.stringify(requests));
}

export function readCachedSentence(text: string, speed: number): Float32Array {
  return parsePcm(readFileSync(getCachePath(text, speed)));
}
