import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  COUNTRIES,
  LETTER_STARTERS,
  listCountryNotes,
  listNarrationScripts,
  MEMORY_STARTER_THEMES,
  renderMessage,
  renderTemplate,
  SUSTAINED_THRESHOLDS,
} from '../../packages/shared/src';
import * as hints from '../../packages/shared/src/safety/phrases/hints';
import { EXCEPTION_RULES, RISK_RULES } from '../../packages/shared/src/safety/phrases/rules';
import { CONTENT_ITEMS } from '../../packages/shared/test/content/contentItems';
import { AUDIO_DIRECTORY } from '../audio/audioPaths';
import { createPages } from './pages';
import { createReference } from './references';
import { writePack } from './writePack';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'review-pack-'));

function readPage(fileName) {
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}

function extractText(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

function listMatches(markup, pattern) {
  return [...markup.matchAll(pattern)].map((match) => match[1]);
}

function findMissingLines(texts) {
  const packText = extractText(readPage('everything.html'));
  // A reading's script adds a full stop to its title.
  const lines = texts
    .flatMap((text) => text.split('\n'))
    .map((line) => line.trim().replace(/\.$/, ''));
  return lines.filter(
    (line) =>
      ![renderTemplate, renderMessage].some((render) => packText.includes(render(line, null)))
  );
}

/** Returns the facts whose parts do not all occur within one block of the page. */
function findMissingFacts(fileName, facts) {
  const blocks = listMatches(readPage(fileName), /<div class="fact">(.*?)<\/div>/gs).map(
    extractText
  );
  return facts.filter(
    (parts) => !blocks.some((block) => parts.every((part) => block.includes(part ?? '')))
  );
}

beforeAll(() => {
  writeFileSync(path.join(outputDirectory, 'stale.html'), '');
  writePack(outputDirectory);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

describe('the pack holds', () => {
  const countryNotes = COUNTRIES.flatMap(({ code }) => listCountryNotes(code));

  test('every script', () => {
    const segments = listNarrationScripts().flatMap((script) => script.segments);

    expect(findMissingLines(segments.map(({ text }) => text))).toEqual([]);
  });

  test('all the text that the wording tests cover', () => {
    expect(
      findMissingLines(CONTENT_ITEMS.flatMap(({ labels, prose }) => [...labels, ...prose]))
    ).toEqual([]);
  });

  test('every sentence starter', () => {
    expect(
      findMissingLines(
        [...MEMORY_STARTER_THEMES, LETTER_STARTERS].flatMap(({ prompts }) => prompts)
      )
    ).toEqual([]);
  });

  test('a player for every recording', () => {
    const playedFileNames = listMatches(readPage('everything.html'), /src="audio\/([^"]+)"/g);

    expect(new Set(playedFileNames)).toEqual(new Set(readdirSync(AUDIO_DIRECTORY)));
  });

  test('every helpline and service, with its number, hours and source', () => {
    const facts = COUNTRIES.flatMap(({ crisisLine, emergency, services }) => [
      crisisLine,
      emergency,
      ...services,
    ]).map(({ name, phone, hours, note, source }) => [name, phone, hours, note, source]);

    expect(findMissingFacts('numbers.html', facts)).toEqual([]);
  });

  test('every deadline, with its sources', () => {
    const facts = countryNotes.map(({ title, timeLimit }) => [
      title,
      timeLimit.text,
      ...timeLimit.sources,
    ]);

    expect(findMissingFacts('deadlines.html', facts)).toEqual([]);
  });

  test('every number for paperwork, with its source', () => {
    const facts = countryNotes.map(({ organization, contact }) => [
      organization,
      contact?.phone,
      contact?.source,
    ]);

    expect(findMissingFacts('deadlines.html', facts)).toEqual([]);
  });

  test('the meaning of every rule of the phrase check', () => {
    const pageText = extractText(readPage('phrases.html'));
    const rules = [...RISK_RULES, ...EXCEPTION_RULES, ...Object.values(hints).flat()];

    expect(rules.filter(({ meaning }) => !pageText.includes(meaning))).toEqual([]);
  });
});

test('every local link leads to a file and an anchor in the pack', () => {
  const pages = new Map(
    readdirSync(outputDirectory)
      .filter((name) => name.endsWith('.html'))
      .map((name) => [name, readPage(name)])
  );
  const brokenUrls = [...pages].flatMap(([pageName, markup]) =>
    listMatches(markup, /(?:href|src)="(?!https:)([^"]+)"/g).filter((url) => {
      const [fileName, anchor] = url.split('#');
      return anchor
        ? !pages.get(fileName || pageName)?.includes(`id="${anchor}"`)
        : !existsSync(path.join(outputDirectory, fileName));
    })
  );

  expect(brokenUrls).toEqual([]);
});

test('no two pieces share a reference', () => {
  const references = listMatches(readPage('everything.html'), /\sid="([^"]+)"/g);

  expect(references).toEqual([...new Set(references)]);
});

test.each([
  [['reading', 'askingADoctor'], 'reading-asking-a-doctor'],
  [['deadline', 'GB', 'registerDeath'], 'deadline-gb-register-death'],
  [['lesson-2', 'step', 3], 'lesson-2-step-3'],
])('the reference of %j is %s', (parts, expected) => {
  expect(createReference(...parts)).toBe(expected);
});

test('no template token or missing value is printed', () => {
  expect(
    readPage('everything.html').match(/\{partner\}|undefined|\bNaN\b|Infinity|\[object/gi)
  ).toBeNull();
});

test('a file from an earlier pack is removed', () => {
  expect(readdirSync(outputDirectory)).not.toContain('stale.html');
});

test("a rule's description follows its constant", () => {
  jest.replaceProperty(SUSTAINED_THRESHOLDS, 'windowDayCount', 28);

  expect(createPages('2027-01-09').get('rules.html')).toContain('In the last 28 days');
});

test('the edition changes with the text', () => {
  const getEdition = () => /Edition \w+/.exec(createPages('2027-01-09').get('index.html'))[0];
  const originalEdition = getEdition();

  jest.replaceProperty(SUSTAINED_THRESHOLDS, 'windowDayCount', 28);

  expect(getEdition()).not.toBe(originalEdition);
});
