import { renderTemplate } from '../content/templates';
import type { CountryCode } from '../countries';
import type { PaperworkAnswer, PaperworkTask, RecordChange } from '../records';
import { listCountryNotes } from './countries';
import { TASK_PERIODS } from './labels';
import { listTaskDeclarations } from './tasks';
import type { CountryNote, TaskDeclaration, TaskPeriod } from './types';

const UNMARKED_FIELDS = { status: 'open', contactName: '', reference: '' } as const;

export interface TaskListInput {
  answers: readonly PaperworkAnswer[];
  records: readonly PaperworkTask[];
  countryCode: CountryCode | undefined;
  partnerName: string | null;
}

/** A bundled or custom task, joined with its stored record and its country's notes. */
export interface ListedTask extends Pick<PaperworkTask, 'id' | keyof typeof UNMARKED_FIELDS> {
  title: string;
  period: TaskPeriod;
  /** Null for a custom task. */
  declaration: TaskDeclaration | null;
  countryNotes: CountryNote[];
}

function isExcluded({ excludedBy }: TaskDeclaration, answers: readonly PaperworkAnswer[]): boolean {
  return answers.some(
    ({ id, answerId }) => id === excludedBy?.questionId && excludedBy.answerIds.includes(answerId)
  );
}

/** Returns the tasks in display order. No answer removes a task that has a stored record. */
export function listTasks(
  { answers, records, countryCode, partnerName }: TaskListInput,
  renderTitle = renderTemplate
): ListedTask[] {
  const notes = listCountryNotes(countryCode);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return TASK_PERIODS.flatMap((period) => [
    ...records.flatMap((record) =>
      record.customTitle !== null && record.customPeriod === period
        ? { ...record, title: record.customTitle, period, declaration: null, countryNotes: [] }
        : []
    ),
    ...listTaskDeclarations(period)
      .filter((declaration) => recordsById.has(declaration.id) || !isExcluded(declaration, answers))
      .map((declaration) => ({
        ...(recordsById.get(declaration.id) ?? UNMARKED_FIELDS),
        id: declaration.id,
        title: renderTitle(declaration.title, partnerName),
        period,
        declaration,
        countryNotes: notes.filter((note) => note.taskId === declaration.id),
      })),
  ]);
}

export function isTaskFinished({ status }: ListedTask): boolean {
  return status === 'done' || status === 'notNeeded';
}

export function isTaskPending({ status }: ListedTask): boolean {
  return status === 'waiting' || status === 'delegated';
}

export function hasTimeLimit({ declaration }: ListedTask): boolean {
  return declaration?.timeLimitKind !== undefined;
}

function isClaim({ declaration }: ListedTask): boolean {
  return declaration?.timeLimitKind === 'claim';
}

/** Returns the first open task and the first other open claim, because claims have time limits. */
export function selectNextTasks(tasks: readonly ListedTask[]): ListedTask[] {
  const [first, ...rest] = tasks.filter((task) => task.status === 'open');
  return [first, rest.find(isClaim) ?? rest[0]].filter((task) => task !== undefined);
}

/** Returns every task with a time limit, whatever its status, with the claims first. */
export function listTimeLimitedTasks(tasks: readonly ListedTask[]): ListedTask[] {
  return [
    ...tasks.filter(isClaim),
    ...tasks.filter((task) => hasTimeLimit(task) && !isClaim(task)),
  ];
}

type TaskChanges = Partial<Omit<PaperworkTask, 'id' | 'createdAt' | 'updatedAt'>>;

/** stored is null for a new custom task, and for a bundled task before its first change. */
export function buildTaskSave(
  id: string,
  stored: PaperworkTask | null,
  changes: TaskChanges
): RecordChange {
  const now = new Date().toISOString();
  const base = stored ?? {
    ...UNMARKED_FIELDS,
    id,
    customTitle: null,
    customPeriod: null,
    createdAt: now,
  };
  return {
    operation: 'save',
    type: 'paperworkTask',
    record: { ...base, ...changes, updatedAt: now },
  };
}
