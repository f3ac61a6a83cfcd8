import { convertFrom, type Conversions } from './convertFrom';

export const journalConversions = {
  journalEntry: convertFrom('journalEntry', (entry) => entry),
} satisfies Conversions;
