import { aboutYouRecords } from './aboutYou';
import { backupRecords } from './backup';
import { careRecords } from './care';
import { checkInRecords } from './checkIns';
import { companionRecords } from './companion';
import { draftRecords } from './drafts';
import { helpRecords } from './help';
import { journalRecords } from './journal';
import { lessonRecords } from './lessons';
import { paperworkRecords } from './paperwork';
import { practiceRecords } from './practices';
import { settingsRecords } from './settings';
import { valueRecords } from './values';

export * from './aboutYou';
export * from './care';
export * from './checkIns';
export * from './companion';
export * from './drafts';
export * from './help';
export * from './journal';
export * from './lessons';
export * from './paperwork';
export * from './practices';
export * from './settings';
export * from './values';

/** Every stored record type. A type comes after the types that it refers to. */
export const declarations = {
  ...settingsRecords,
  ...backupRecords,
  ...journalRecords,
  ...checkInRecords,
  ...lessonRecords,
  ...valueRecords,
  ...practiceRecords,
  ...helpRecords,
  ...aboutYouRecords,
  ...companionRecords,
  ...careRecords,
  ...paperworkRecords,
  ...draftRecords,
};
