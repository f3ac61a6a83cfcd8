import type { CircumstanceId } from './circumstances';
import type { TopicId } from './topics';
import type { LessonId, SceneDeclaration, ScriptSegment, TemplateText } from './types';

/** Whole months since the death. `from` is inclusive and `until` is exclusive. */
interface MonthRange {
  from: number;
  until: number;
}

export const ANY_MONTH: MonthRange = { from: 0, until: Infinity };

/** Anything that Find support lists. `Details` holds the long text. */
export interface PieceDeclaration<Id extends string, Details = unknown> {
  id: Id;
  title: string;
  summary: string;
  topicIds: readonly TopicId[];
  /**
   * A function, so that evaluating the module at launch allocates none of the long text.
   * `searchTerms` is a comma-separated list of words and phrases as users type them.
   */
  loadDetails: () => Details & { searchTerms: string };
}

interface NarratedDeclaration<Id extends string, Details> extends PieceDeclaration<Id, Details> {
  audioAsset: string;
  scene: SceneDeclaration;
  /** Limits unprompted suggestions only. Find support lists every piece. */
  suitableMonths: MonthRange;
  /** Never suggested unprompted, because it presumes something that the app does not ask. */
  isOnRequestOnly?: boolean;
  /** The piece presumes that one or more of these apply. */
  circumstanceIds?: readonly CircumstanceId[];
  /** Shown first, with the choice to skip. */
  contentWarning?: string;
}

interface ReadingDetails {
  body: TemplateText;
  /** Ids of the pieces offered after the body, most relevant first. `helpNow` is a button. */
  nextIds: readonly string[];
  /** Words meant for someone else, which can be shared as text. */
  message?: { label: string; text: TemplateText };
  /** Pages that the medical statements were checked against, without a URL scheme. */
  sources?: readonly string[];
}

interface ReadingDeclaration<Id extends string> extends NarratedDeclaration<Id, ReadingDetails> {
  /** Also lists the reading in Help now. */
  category?: 'safety';
}

type PracticeDeclaration<Id extends string> = NarratedDeclaration<
  Id,
  { segments: readonly ScriptSegment[] }
>;

export type FollowUp = { label: string } & (
  | { type: 'journal'; prompt: TemplateText }
  | { type: 'action'; valueLabel: string; actionText: string }
  | { type: 'lesson'; lessonId: LessonId }
);

interface HardMomentDeclaration<Id extends string> extends PracticeDeclaration<Id> {
  lessonId: LessonId;
  recognition: TemplateText;
  followUp: FollowUp;
  /** Ids of the pieces offered after the follow-up. */
  nextIds?: readonly string[];
}

export type ReadingOf<Id extends string> = ReadingDeclaration<Id> & { kind: 'reading' };

export type HardMomentOf<Id extends string> = HardMomentDeclaration<Id> & {
  kind: 'practice';
  category: 'hardMoment';
};

export type NightPracticeOf<Id extends string> = PracticeDeclaration<Id> & {
  kind: 'practice';
  category: 'night';
};

export type CalmPracticeOf<Id extends string> = PracticeDeclaration<Id> & {
  kind: 'practice';
  category: 'calm';
};

// Each function keeps `id` as a literal type, from which the lists derive their id unions.

export function defineReading<Id extends string>(reading: ReadingDeclaration<Id>): ReadingOf<Id> {
  return { kind: 'reading', ...reading };
}

export function defineHardMoment<Id extends string>(
  practice: HardMomentDeclaration<Id>
): HardMomentOf<Id> {
  return { kind: 'practice', category: 'hardMoment', ...practice };
}

export function defineNightPractice<Id extends string>(
  practice: PracticeDeclaration<Id>
): NightPracticeOf<Id> {
  return { kind: 'practice', category: 'night', ...practice };
}

export function defineCalmPractice<Id extends string>(
  practice: PracticeDeclaration<Id>
): CalmPracticeOf<Id> {
  return { kind: 'practice', category: 'calm', ...practice };
}
