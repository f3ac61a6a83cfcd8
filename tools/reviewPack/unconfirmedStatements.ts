import type { ReadingId } from '../../packages/shared/src';

/** Medical statements that were not found on a public health body's page. See docs/content.md. */
export const UNCONFIRMED_STATEMENTS: Partial<Record<ReadingId, string>> = {
  prolongedGrief:
    'Its signs, and the six to twelve months. A journal article that quotes ICD-11 agrees, as do secondary accounts of DSM-5-TR.',
  drinkingMore:
    "That alcohol is unsafe with pills for pain. A pharmacists' body agrees, and an NHS page says so of one sleeping pill.",
  sensingPresence: "How common it is. Hospices' and charities' pages agree.",
  cannotCry:
    'That a change after a new medicine is worth reporting. Healthify, a New Zealand health information site, agrees.',
  teenagers:
    "That asking about suicide does not put the idea there. Beyond Blue and a children's hospital agree.",
};
