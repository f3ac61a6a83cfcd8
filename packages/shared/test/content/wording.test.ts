import { listNarrationScripts, READINGS, renderTemplate } from '../../src/content';
import { STEPS } from '../../src/content/lessons';
import { CONTENT_ITEMS, getTranscript } from './contentItems';
import { calculateReadingGrade, countWords } from './textMetrics';

const DISALLOWED_PHRASE_PATTERNS = [
  'mov(e|es|ed|ing) on',
  'let(s|ting)? (it )?go',
  'closure',
  '(get|gets|getting|got) over',
  'heal(s|ed|ing)?',
  'recover(s|ed|ing|y)?',
  'journeys?',
  'stages?',
  'at least',
  "should(n't)?",
  'stay strong',
  'better place',
  'at peace',
  'reunited',
  'loved ones?',
  'would (want|have wanted)',
  'commit(s|ted|ting)? suicide',
  'calm down',
  'deep breaths?',
  "you( are|'re) safe",
  'streaks?',
  'congratulations',
  'passed away',
];
const DISALLOWED_PHRASE_REGEX = new RegExp(`\\b(${DISALLOWED_PHRASE_PATTERNS.join('|')})\\b`, 'gi');

const GENDERED_PRONOUN_REGEX = /\b(he|him|his|himself|she|her|hers|herself)\b/i;

/** Items with a third party, such as a friend. Only lines that mention the partner are checked. */
const IDS_WITH_GENDERED_CHARACTERS = new Set([
  'L4S3',
  'Letters prompts',
  'moment_partners_job',
  'moment_someone_new',
  'night_company_until_morning',
  'night_evening_walk',
]);

describe.each(CONTENT_ITEMS)('$id', ({ id, labels, prose }) => {
  const renderedText = renderTemplate([...labels, ...prose].join('\n'), null);

  it('has a reading grade of 6 or below', () => {
    expect(calculateReadingGrade(renderTemplate(prose.join('\n'), null))).toBeLessThanOrEqual(6);
  });

  it('contains no disallowed phrase', () => {
    expect(renderedText.match(DISALLOWED_PHRASE_REGEX)).toBeNull();
  });

  it('contains no gendered word for a spouse', () => {
    expect(renderedText.match(/\b(husband|wife)\b/gi)).toBeNull();
  });

  it('contains no gendered pronoun for the partner', () => {
    const checkedLines = renderedText
      .split('\n')
      .filter((line) => !IDS_WITH_GENDERED_CHARACTERS.has(id) || /your partner/i.test(line));

    expect(checkedLines.filter((line) => GENDERED_PRONOUN_REGEX.test(line))).toEqual([]);
  });

  it('contains no unknown template token', () => {
    expect(renderedText).not.toMatch(/[{}]/);
  });

  // Hermes stores a string as UTF-16 if it has any non-ASCII character.
  it('contains only printable ASCII', () => {
    expect(renderedText.match(/[^ -~\n]/g)).toBeNull();
  });
});

describe.each(listNarrationScripts())('script $audioAsset', (script) => {
  it('contains no template token', () => {
    expect(getTranscript(script)).not.toMatch(/[{}]/);
  });

  it('contains no digit', () => {
    expect(getTranscript(script).match(/\d+/g)).toBeNull();
  });
});

it.each([
  ...STEPS.filter((step) => step.type === 'read'),
  ...READINGS.map(({ id, loadDetails }) => ({ id, ...loadDetails() })),
])('reading $id has fewer than 200 words', ({ body }) => {
  expect(countWords(renderTemplate(body, null))).toBeLessThan(200);
});
