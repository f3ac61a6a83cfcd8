import type { TemplateText } from '../content';
import type { PaperworkTask } from '../records';

export type TaskPeriod = NonNullable<PaperworkTask['customPeriod']>;
export type TaskStatus = PaperworkTask['status'];

export interface TaskQuestion {
  id: 'children' | 'car' | 'home' | 'job';
  prompt: string;
  answers: readonly { id: string; label: string }[];
}

export interface TaskDeclaration {
  /** The key of the task's stored record, so it never changes. */
  id: string;
  /** Avoids "you" and "your", because the shared list uses it too. */
  title: TemplateText;
  summary: TemplateText;
  reason: TemplateText;
  /** What to have to hand. */
  items: readonly TemplateText[];
  /** What to say. */
  script: string;
  /** A missed `claim` costs her money. A `duty` is something that she must report or file. */
  timeLimitKind?: 'claim' | 'duty';
  /** The answers that rule the task out. Never set on a task with a timeLimitKind. */
  excludedBy?: { questionId: TaskQuestion['id']; answerIds: readonly string[] };
  /** Ids of related pieces in Find support. */
  nextIds?: readonly string[];
}

/** Each source is a page without a URL scheme. See docs/sources.md. */
export interface TimeLimit {
  text: string;
  /** Empty only when text gives no period. */
  sources: readonly string[];
}

/** A body to tell, or a benefit to ask about, in one country. */
export interface CountryNote {
  taskId: string;
  title: string;
  organization: string;
  text: TemplateText;
  timeLimit: TimeLimit;
  contact?: { phone: string; source: string };
}
