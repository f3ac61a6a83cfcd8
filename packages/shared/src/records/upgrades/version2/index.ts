import type { RecordType } from '../../types';
import type { Version1Type } from '../version1';
import { aboutYouConversions } from './aboutYou';
import { checkInConversions } from './checkIns';
import type { AllConversions } from './convertFrom';
import { draftConversions } from './drafts';
import { journalConversions } from './journal';
import { practiceConversions } from './practices';
import { valueConversions } from './values';

export const VERSION_2_CONVERSIONS = {
  ...aboutYouConversions,
  ...checkInConversions,
  ...draftConversions,
  ...journalConversions,
  ...practiceConversions,
  ...valueConversions,
} satisfies AllConversions;

/** The types that need a table definition: those that are new or converted. */
export type TypeRebuiltInVersion2 =
  Exclude<RecordType, Version1Type> | (keyof typeof VERSION_2_CONVERSIONS & RecordType);
