export type LessonId = 'L1' | 'L2' | 'L3' | 'L4' | 'L5';

export type BodyRegion = 'feet' | 'legs' | 'back' | 'hands' | 'shoulders' | 'face';

type LessonReadingId =
  | 'griefFloodsIn'
  | 'thoughtsThatCircle'
  | 'grievingAndLiving'
  | 'harshVoice'
  | 'enoughForToday'
  | 'littleAtATime'
  | 'moreHelp';

export type ReadingId =
  | 'suicidalThoughts'
  | 'askingADoctor'
  | 'firstWeeks'
  | 'sleepAndEating'
  | 'paperworkAndScams'
  | 'talkingWithChildren'
  | 'loneliness'
  | 'helpFromOthers';

export type HardMomentId =
  | 'awakeAtNight'
  | 'waveInPublic'
  | 'imagesOfDeath'
  | 'emptyHouse'
  | 'askingWhy'
  | 'paperwork'
  | 'hurtfulRemarks'
  | 'anniversaries'
  | 'belongings'
  | 'parentingAlone'
  | 'leftOut'
  | 'relief'
  | 'someoneNew'
  | 'partnersJob'
  | 'sharingNews'
  | 'yearsLater';

export type NightPracticeId = 'restingBody' | 'eveningWalk' | 'companyUntilMorning';

export type CalmPracticeId = 'fiveSenses' | 'shortBodyScan';

export type PracticeId = HardMomentId | NightPracticeId | CalmPracticeId;

/** Every reading and practice has an illustration under its own id. */
export type SceneId = LessonReadingId | ReadingId | PracticeId;

export interface ScriptSegment {
  /** Spoken verbatim and shown verbatim in the transcript. */
  text: string;
  /** Silence after the text. */
  pauseSec: number;
  /** The region highlighted from the start of this segment to the start of the next. */
  region?: BodyRegion;
}

/** The single source of a recording's audio, transcript and body-region timings. */
export interface NarrationScript {
  /** File name without extension. Android's res/raw allows only [a-z0-9_]. */
  audioAsset: string;
  segments: readonly ScriptSegment[];
}

/**
 * Text that may contain `{partner}` or, at the start of a sentence, `{Partner}`.
 * A blank line separates paragraphs.
 */
export type TemplateText = string;

interface StepBase {
  /** `L<lesson>S<order>`, stored in progress records. */
  id: string;
  lessonId: LessonId;
  order: number;
  title: string;
  /** The reading itself for a read step, otherwise a short introduction. */
  body: TemplateText;
}

export type Step = StepBase &
  (
    | { type: 'read'; sceneId: LessonReadingId; audioAsset: string }
    | { type: 'audio'; audioAsset: string }
    | { type: 'breathing' }
    | { type: 'bodyScan'; audioAsset: string }
    | { type: 'unhook'; prompt: TemplateText; exampleThoughts: readonly string[] }
    | { type: 'values'; prompt: TemplateText; exampleActions: readonly string[] }
    | { type: 'journal'; prompt: TemplateText }
    | { type: 'makingRoom'; audioAsset: string }
  );

export type StepType = Step['type'];

export type StepOfType<Type extends StepType> = Extract<Step, { type: Type }>;

export interface Lesson {
  id: LessonId;
  order: number;
  title: string;
  summary: string;
  steps: readonly Step[];
}

/** A reading outside the lessons. */
export interface Reading {
  id: ReadingId;
  category: 'safety' | 'practical';
  title: string;
  summary: string;
  body: TemplateText;
  audioAsset: string;
  /** Shown before the body, with the choice to skip. */
  contentWarning?: string;
}

export type FollowUp = { label: string } & (
  | { type: 'journal'; prompt: TemplateText }
  | { type: 'action'; valueLabel: string; actionText: string }
  | { type: 'lesson'; lessonId: LessonId }
);

interface PracticeBase {
  title: string;
  summary: string;
  audioAsset: string;
}

export interface HardMoment extends PracticeBase {
  category: 'hardMoment';
  id: HardMomentId;
  lessonId: LessonId;
  recognition: TemplateText;
  followUp: FollowUp;
  /** Shown before the recognition, with the choice to skip. */
  contentWarning?: string;
}

export interface NightPractice extends PracticeBase {
  category: 'night';
  id: NightPracticeId;
}

export interface CalmPractice extends PracticeBase {
  category: 'calm';
  id: CalmPracticeId;
}

/** A guided recording outside the lessons. */
export type Practice = HardMoment | NightPractice | CalmPractice;

export interface JournalPromptTheme {
  title: string;
  prompts: readonly TemplateText[];
}
