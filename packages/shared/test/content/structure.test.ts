import {
  CALM_PRACTICES,
  EMOTION_LABELS,
  HARD_MOMENTS,
  JOURNAL_PROMPT_THEMES,
  LESSONS,
  listNarrationScripts,
  NIGHT_PRACTICES,
  READINGS,
  VALUE_LABELS,
  WEEKLY_NOTES,
  getLesson,
  getNarrationScript,
  getPractice,
  getReading,
  getStep,
  renderTemplate,
} from '../../src/content';
import { STEPS } from '../../src/content/lessons';

const PRACTICES = [...HARD_MOMENTS, ...NIGHT_PRACTICES, ...CALM_PRACTICES];
const FOLLOW_UPS = HARD_MOMENTS.map((moment) => moment.followUp);
const ACTION_FOLLOW_UPS = FOLLOW_UPS.filter((followUp) => followUp.type === 'action');
const JOURNAL_PROMPTS = JOURNAL_PROMPT_THEMES.flatMap((theme) => theme.prompts);
const CUE_ASSETS = ['cue_inhale', 'cue_exhale', 'cue_finish'];
const TOOL_GUIDE_ASSETS = ['lesson_my_week', 'lesson_small_steps'];

describe('lessons', () => {
  // Progress records store step ids, so a change to this table needs a migration.
  it('keeps the sequence of steps', () => {
    const stepTypes = LESSONS.map(({ id, steps }) => [id, steps.map((step) => step.type)]);

    expect(stepTypes).toEqual([
      ['L1', ['read', 'audio', 'breathing', 'bodyScan']],
      ['L2', ['read', 'audio', 'unhook', 'unhook', 'journal']],
      ['L3', ['read', 'audio', 'values', 'journal', 'values', 'journal']],
      ['L4', ['read', 'audio', 'journal', 'read', 'journal', 'values']],
      ['L5', ['read', 'makingRoom', 'journal', 'makingRoom', 'audio', 'read', 'journal']],
    ]);
  });

  it('numbers the lessons consecutively', () => {
    expect(LESSONS.map((lesson) => lesson.order)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each(LESSONS)('numbers the steps of $id consecutively', (lesson) => {
    expect(lesson.steps).toMatchObject(
      lesson.steps.map((_step, index) => ({
        id: `${lesson.id}S${index + 1}`,
        lessonId: lesson.id,
        order: index + 1,
      }))
    );
  });

  it('orders the body scan from feet to face, with no region at either end', () => {
    const regionSequence = getNarrationScript(getStep('L1S4').audioAsset)
      .segments.map((segment) => segment.region ?? null)
      .filter((region, index, regions) => region !== regions[index - 1]);

    expect(regionSequence).toEqual([
      null,
      'feet',
      'legs',
      'back',
      'hands',
      'shoulders',
      'face',
      null,
    ]);
  });
});

describe('lookups', () => {
  it.each([
    ['getLesson', getLesson, LESSONS, 'id'],
    ['getStep', getStep, STEPS, 'id'],
    ['getReading', getReading, READINGS, 'id'],
    ['getPractice', getPractice, PRACTICES, 'id'],
    ['getNarrationScript', getNarrationScript, listNarrationScripts(), 'audioAsset'],
  ])('%s returns each item by its key', (_name, getItem, items, key) => {
    expect(items.map((item) => getItem(item[key]))).toEqual(items);
  });

  it.each([getLesson, getStep, getReading, getNarrationScript])(
    '%p throws an error that names an unknown key',
    (getItem) => {
      expect(() => getItem('missing_key')).toThrow('missing_key');
    }
  );
});

describe('references', () => {
  it.each([
    ['ids', [...LESSONS, ...STEPS, ...READINGS, ...PRACTICES].map((item) => item.id)],
    ['audio assets', listNarrationScripts().map((script) => script.audioAsset)],
    ['journal prompts', JOURNAL_PROMPTS],
    ['value labels', VALUE_LABELS],
    ['emotion labels', EMOTION_LABELS],
  ])('has no duplicate %s', (_name, values) => {
    expect(values).toEqual([...new Set(values)]);
  });

  it('has exactly one script for each referenced audio asset', () => {
    const referencedAssets = [...WEEKLY_NOTES, ...STEPS, ...READINGS, ...PRACTICES].flatMap(
      (item) => item.audioAsset ?? []
    );

    expect(
      listNarrationScripts()
        .map((script) => script.audioAsset)
        .sort()
    ).toEqual([...referencedAssets, ...CUE_ASSETS, ...TOOL_GUIDE_ASSETS].sort());
  });

  it.each(listNarrationScripts())(
    '$audioAsset is a valid Android resource name',
    ({ audioAsset }) => {
      expect(audioAsset).toMatch(/^[a-z][a-z0-9_]*$/);
    }
  );

  it('links hard moments and their follow-ups only to existing lessons', () => {
    const linkedIds = [...HARD_MOMENTS, ...FOLLOW_UPS].flatMap((item) => item.lessonId ?? []);

    expect(LESSONS.map((lesson) => lesson.id)).toEqual(expect.arrayContaining(linkedIds));
  });

  it.each(ACTION_FOLLOW_UPS)('follow-up "$label" uses a listed value', ({ valueLabel }) => {
    expect(VALUE_LABELS).toContain(valueLabel);
  });
});

describe('text that is copied into records', () => {
  const longPartnerName = 'N'.repeat(40);
  const prompts = [
    ...JOURNAL_PROMPTS,
    ...[...STEPS, ...FOLLOW_UPS].flatMap((item) => item.prompt ?? []),
  ].map((prompt) => renderTemplate(prompt, longPartnerName));
  const actions = [
    ...STEPS.flatMap((step) => step.exampleActions ?? []),
    ...ACTION_FOLLOW_UPS.map((followUp) => followUp.actionText),
  ];

  it.each([
    ['prompts', 300, prompts],
    ['example thoughts', 300, STEPS.flatMap((step) => step.exampleThoughts ?? [])],
    ['actions', 140, actions],
    ['value labels', 40, VALUE_LABELS],
  ])('keeps %s within %i characters', (_name, maxLength, texts) => {
    expect(texts).not.toHaveLength(0);
    expect(texts.filter((text) => text.length > maxLength)).toEqual([]);
  });
});
