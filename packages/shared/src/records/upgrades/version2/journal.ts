import { getPromptKind } from '../../../remembering/promptKinds';
import { getDefaultReturnDate } from '../../../remembering/returnDates';
import { convertFrom, type Conversions } from './convertFrom';

export const journalConversions = {
  journalEntry: convertFrom('journalEntry', (entry) => {
    const kind = getPromptKind(entry.prompt);
    const returnDate = getDefaultReturnDate(kind, entry.localDate);
    return { ...entry, kind, returnDate, localTime: null };
  }),
} satisfies Conversions;
