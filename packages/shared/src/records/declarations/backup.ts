import { z } from 'zod/v3';

import { id, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';

export const backupRecords = {
  /** Marks a setting that was changed back to its default, which a restore must then keep. */
  settingReset: declareRecord({
    createSchema: () => z.object({ id, createdAt: timestamp }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    backup: null,
  }),
};
