import type { NarrationScript } from '../../types';
import { ACTING_ON_VALUES_SCRIPTS } from './actingOnValues';
import { BEING_KIND_SCRIPTS } from './beingKind';
import { GROUNDING_SCRIPTS } from './grounding';
import { MAKING_ROOM_SCRIPTS } from './makingRoom';
import { UNHOOKING_SCRIPTS } from './unhooking';

export const LESSON_SCRIPTS: readonly NarrationScript[] = [
  ...GROUNDING_SCRIPTS,
  ...UNHOOKING_SCRIPTS,
  ...ACTING_ON_VALUES_SCRIPTS,
  ...BEING_KIND_SCRIPTS,
  ...MAKING_ROOM_SCRIPTS,
];
