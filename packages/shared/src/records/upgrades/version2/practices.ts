import { convertFrom, type Conversions } from './convertFrom';

/** Version 1 kept a position by step. These were the steps' recordings. */
const AUDIO_ASSETS_BY_STEP_ID = new Map(
  Object.entries({
    L1S1: 'reading_grief_floods_in',
    L1S2: 'lesson_here_in_this_room',
    L1S4: 'lesson_what_holds_you_up',
    L2S1: 'reading_thoughts_that_circle',
    L2S2: 'lesson_that_thought_again',
    L3S1: 'reading_grieving_and_living',
    L3S2: 'lesson_what_still_matters',
    L4S1: 'reading_harsh_voice',
    L4S2: 'lesson_a_little_warmth',
    L4S4: 'reading_enough_for_today',
    L5S1: 'reading_little_at_a_time',
    L5S2: 'lesson_start_small',
    L5S4: 'lesson_a_heavier_feeling',
    L5S5: 'lesson_time_off_from_grief',
    L5S6: 'reading_more_help',
  })
);

export const practiceConversions = {
  playbackPosition: convertFrom('stepDraft', ({ stepId, audioPositionSec, updatedAt }) => {
    const id = AUDIO_ASSETS_BY_STEP_ID.get(stepId) ?? stepId;
    return audioPositionSec
      ? { id, positionSec: audioPositionSec, sessionId: null, updatedAt }
      : [];
  }),
} satisfies Conversions;
