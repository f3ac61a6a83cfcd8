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

export interface SceneDeclaration {
  /** The name of a component that the app's `illustrations/scenes` exports. */
  artwork: string;
  tint: 'teal' | 'sky' | 'amber' | 'rose' | 'violet' | 'peach' | 'night';
  isAlwaysDusk?: boolean;
}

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
    | {
        type: 'read';
        sceneId: LessonReadingId;
        audioAsset: string;
        /** Ids of the pieces offered after the body. */
        nextIds?: readonly string[];
      }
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

export interface JournalPromptTheme {
  title: string;
  prompts: readonly TemplateText[];
}
