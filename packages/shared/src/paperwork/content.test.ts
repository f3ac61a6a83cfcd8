import { COUNTRIES } from '../countries';
import { listPieces } from '../findSupport/pieces';
import { fieldSchemas } from '../records';
import { listCountryNotes } from './countries';
import { TASK_PERIODS } from './labels';
import { listTaskQuestions } from './questions';
import { listTaskDeclarations } from './tasks';

const TASKS = TASK_PERIODS.flatMap(listTaskDeclarations);

const OFFICIAL_HOST_REGEXES = {
  AU: /\.gov\.au$/,
  CA: /(^canada|\.gc|\.gouv\.qc)\.ca$/,
  GB: /(^|\.)(gov\.uk|gov\.scot|mygov\.scot)$/,
  IE: /(^|\.)(gov|welfare|lawreform)\.ie$/,
  IN: /\.gov\.in$/,
  NZ: /(^|\.)(govt|acc\.co)\.nz$/,
  US: /\.gov$/,
  ZA: /(^|\.)gov\.za$/,
};

const PERIOD_REGEX =
  /\b(\d+|two|three|four|five|six|sixth|eight|nine|twelve|fourteen) (working )?(hour|day|week|month|year)/i;

it('has about forty tasks, each with its own id', () => {
  const ids = new Set(TASKS.map((task) => task.id));

  expect(ids.size).toBe(TASKS.length);
  expect(Math.abs(ids.size - 40)).toBeLessThanOrEqual(5);
});

it('gives no period in the general list', () => {
  expect(JSON.stringify(TASKS)).not.toMatch(PERIOD_REGEX);
});

it('puts nothing with a time limit under Can wait', () => {
  expect(listTaskDeclarations('canWait').filter((task) => task.timeLimitKind)).toEqual([]);
});

it('never asks for an account number or a password', () => {
  expect(JSON.stringify(TASKS)).not.toMatch(/account number|password|\bPIN\b/i);
});

it('saves voice messages before any account that could hold them is changed', () => {
  const orderedIds = TASKS.map((task) => task.id).filter((id) =>
    ['voiceMessages', 'partnerEmployer', 'bank', 'bills', 'phoneAccount'].includes(id)
  );

  expect(orderedIds[0]).toBe('voiceMessages');
});

it('links only to existing pieces', () => {
  const pieceIds = listPieces().map((piece) => piece.id);

  expect(pieceIds).toEqual(expect.arrayContaining(TASKS.flatMap((task) => task.nextIds ?? [])));
});

it.each(TASKS.filter((task) => task.excludedBy))('$id is excluded by real answers', (task) => {
  const { answers } = listTaskQuestions().find(({ id }) => id === task.excludedBy.questionId);

  expect(answers.map(({ id }) => id)).toEqual(expect.arrayContaining(task.excludedBy.answerIds));
});

it('has notes for the eight countries', () => {
  const codes = COUNTRIES.map(({ code }) => code).filter((code) => listCountryNotes(code).length);

  expect(codes.sort()).toEqual(Object.keys(OFFICIAL_HOST_REGEXES));
});

describe.each(Object.entries(OFFICIAL_HOST_REGEXES))('%s', (code, officialHostRegex) => {
  const notes = listCountryNotes(code);
  const taskIds = notes.map((note) => note.taskId);

  it('names where to register, the body to tell and the benefits to ask about', () => {
    expect(taskIds).toEqual(
      expect.arrayContaining(['registerDeath', 'tellGovernment', 'survivorBenefits'])
    );
  });

  it('attaches every note to a task with a time limit', () => {
    const timeLimitedIds = TASKS.filter((task) => task.timeLimitKind).map((task) => task.id);

    expect(timeLimitedIds).toEqual(expect.arrayContaining(taskIds));
  });

  it('gives a period only in a time limit that has a source', () => {
    const unsourcedTexts = notes.flatMap(({ text, timeLimit }) =>
      timeLimit.sources.length > 0 ? text : [text, timeLimit.text]
    );

    expect(unsourcedTexts.filter((text) => PERIOD_REGEX.test(text) || /\d/.test(text))).toEqual([]);
  });

  it('cites only official pages, without a scheme', () => {
    const hosts = notes
      .flatMap(({ timeLimit, contact }) => [timeLimit.sources, contact?.source ?? []].flat())
      .map((source) => source.split('/')[0]);

    expect(hosts.filter((host) => !officialHostRegex.test(host))).toEqual([]);
  });

  it('puts every limit of hours, days or weeks under This week', () => {
    const urgentIds = notes
      .filter((note) => /\d+ (working )?(hours|days|weeks)/.test(note.timeLimit.text))
      .map((note) => note.taskId);

    expect(listTaskDeclarations('thisWeek').map((task) => task.id)).toEqual(
      expect.arrayContaining(urgentIds)
    );
  });

  it('gives no amount of money', () => {
    expect(JSON.stringify(notes)).not.toMatch(
      /[$%]|\bRs?\.? ?\d|dollar|pound|euro|rupee|\brand\b/i
    );
  });

  it('has only numbers that can be dialed', () => {
    const phones = notes.flatMap((note) => note.contact?.phone ?? []);

    expect(phones.map((phone) => fieldSchemas.phone.parse(phone))).toEqual(phones);
  });
});
