import type { Upgrade } from './types';
import { VERSION_1_COLUMN_TYPES, VERSION_1_LOOKUP_TYPES } from './version1';
import { VERSION_2_CONVERSIONS } from './version2';

export type * from './types';
export type { TypeRebuiltInVersion2 } from './version2';

export const VERSION_2_UPGRADE: Upgrade = {
  previousColumnTypes: VERSION_1_COLUMN_TYPES,
  lookupTypes: VERSION_1_LOOKUP_TYPES,
  conversions: VERSION_2_CONVERSIONS,
};

/** Append only. Index 0 upgrades version 1. */
export const UPGRADES: readonly Upgrade[] = [VERSION_2_UPGRADE];
