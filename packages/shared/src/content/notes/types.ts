import type { PracticeId } from '../practices';
import type { ReadingId } from '../readings';
import type { TemplateText } from '../types';

type NoteNextStep =
  | { type: 'practice'; practiceId: PracticeId }
  | { type: 'reading'; readingId: ReadingId }
  | { type: 'journal'; prompt: TemplateText }
  | { type: 'action'; valueLabel: string; actionText: string };

export interface NoteDeclaration {
  /** Stored in the note history, and the source of the recording's file name. */
  id: string;
  title: string;
  /** Consecutive weeks alternate between the two. */
  theme: 'loss' | 'dailyLife';
  /** Also suits every period other than its own, including the first week. */
  suitsAnyTime?: boolean;
  nextStep: NoteNextStep;
  /** A function, so that evaluating the module at launch allocates none of the long text. */
  loadBody: () => TemplateText;
}

export interface WeeklyNote extends NoteDeclaration {
  /** The time since the death that the note was written for. */
  period: 'firstThreeMonths' | 'toSixMonths' | 'toOneYear' | 'later' | 'anyTime';
  suitsAnyTime: boolean;
  audioAsset: string;
}
