// Writes the part of the icon font's glyph map that the source names. The whole map costs 177 kB of bytecode.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fullGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['apps/mobile/src', 'packages/shared/src'];
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'apps/mobile/src/components/icons/glyphMap.json');

function listStringLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

const literals = new Set(
  SOURCE_DIRECTORIES.flatMap((directory) =>
    listStringLiterals(path.join(ROOT_DIRECTORY, directory))
  )
);
const entries = Object.entries(fullGlyphMap).filter(([name]) => literals.has(name));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
