export { SINGLETON_ID } from './commonFields';
export * from './declarations';
export type { ColumnType, FieldName, SettingFields } from './declareRecord';
export * from './fields';
export * from './identity';
export * from './recordTables';
export * from './registry';
export * from './settingResets';
export * from './slices';
export type * from './types';
export {
  UPGRADES,
  VERSION_2_UPGRADE,
  type Conversion,
  type RawRecordLists,
  type TypeRebuiltInVersion2,
  type Upgrade,
} from './upgrades';
export * from './valueLabelKey';
export * from './writing';
