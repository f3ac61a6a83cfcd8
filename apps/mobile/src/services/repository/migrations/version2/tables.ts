import type { TypeRebuiltInVersion2 } from '@linden/shared';

import type { TableDefinition } from '../Migration';
import { backupTables } from './backup';
import { careTables } from './care';
import { checkInTables } from './checkIns';
import { companionTables } from './companion';
import { draftTables } from './drafts';
import { journalTables } from './journal';
import { paperworkTables } from './paperwork';
import { practiceTables } from './practices';
import { valueTables } from './values';

export const VERSION_2_TABLES: Record<TypeRebuiltInVersion2, TableDefinition> = {
  ...backupTables,
  ...careTables,
  ...checkInTables,
  ...companionTables,
  ...draftTables,
  ...journalTables,
  ...paperworkTables,
  ...practiceTables,
  ...valueTables,
};
