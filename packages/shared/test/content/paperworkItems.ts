import { COUNTRIES } from '../../src/countries';
import {
  listCountryNotes,
  listTaskQuestions,
  TASK_PERIODS,
  TIME_LIMIT_CAVEAT,
} from '../../src/paperwork';
import { listTaskDeclarations } from '../../src/paperwork/tasks';

/** Names of bodies, benefits and documents are labels, because they cannot be simplified. */
export const PAPERWORK_ITEMS = [
  ...TASK_PERIODS.flatMap(listTaskDeclarations).map((task) => ({
    id: `task ${task.id}`,
    labels: [task.title, ...task.items],
    prose: [task.summary, task.reason, task.script],
  })),
  ...COUNTRIES.flatMap(({ code }) => {
    const notes = listCountryNotes(code);
    if (notes.length === 0) return [];
    return {
      id: `task notes for ${code}`,
      labels: notes.flatMap((note) => [note.title, note.organization]),
      prose: notes.flatMap((note) => [note.text, note.timeLimit.text]),
    };
  }),
  {
    id: 'task questions',
    labels: listTaskQuestions().flatMap(({ answers }) => answers.map((answer) => answer.label)),
    prose: listTaskQuestions().map((question) => question.prompt),
  },
  { id: 'TIME_LIMIT_CAVEAT', labels: [], prose: [TIME_LIMIT_CAVEAT] },
];
