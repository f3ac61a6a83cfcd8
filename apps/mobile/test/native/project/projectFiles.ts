import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

/** Resolves `segments` against apps/mobile. */
export function resolveAppPath(...segments: string[]): string {
  return path.resolve(__dirname, '../../..', ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolveAppPath(filePath), 'utf8');
}

/** Returns the absolute paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveAppPath(directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => resolveAppPath(directory, filePath));
}

/** Returns the first capture group of every match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

/** Throws on malformed XML. Every element is an array, and namespace prefixes are dropped. */
export function parseXmlFile(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath), true);
}
