import {
  getDeclaration,
  SINGLETON_ID,
  type RecordMap,
  type RecordSave,
  type SettingFields,
  type SettingsType,
} from '@linden/shared';

import { useCommit } from './useCommit';
import { useRecords } from './useRecords';

/** Returns a settings singleton, or its declared defaults before the first write. */
export function useSettings<Type extends Exclude<SettingsType, 'profile'>>(type: Type) {
  type Fields = SettingFields<RecordMap[Type]>;
  const { defaults } = getDeclaration(type);
  const settings = (useRecords(type)[0] ?? defaults) as Fields;
  const commit = useCommit();

  const updateSettings = (changes: Partial<Fields>) =>
    commit((cache) => {
      const current = cache[type][0] ?? defaults;
      const updatedAt = new Date().toISOString();
      const record: unknown = { ...current, ...changes, id: SINGLETON_ID, updatedAt };
      return [{ operation: 'save', type, record } as RecordSave];
    });

  return [settings, updateSettings] as const;
}
