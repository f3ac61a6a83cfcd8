import { z } from 'zod/v3';

import { id, localDate, shortText, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { MAX_LENGTH } from '../fields';
import { keepNewer } from '../mergeRules';

/** The form whose draft is a journal entry's last explicit save. It stays on this phone. */
export const LAST_SAVE_FORM = 'lastSave';

const scalar = z.union([z.string().max(MAX_LENGTH.journalText), z.number(), z.boolean(), z.null()]);

export const draftRecords = {
  /** Every field of one form, for the record, value, section, step or day in subject. */
  draft: declareRecord({
    createSchema: () =>
      z.object({
        id: shortText,
        form: id,
        subject: shortText,
        fields: z.record(z.union([scalar, z.array(scalar)])),
        localDate,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: ['updatedAt'],
    columnTypes: { fields: 'json' },
    isCached: true,
    writingFields: ['fields'],
    backup: { merge: keepNewer, isExcluded: ({ form }) => form === LAST_SAVE_FORM, summary: null },
  }),
};

export type Draft = DeclaredRecord<typeof draftRecords.draft>;
