import {
  COUNTRY_HELPLINES,
  createRecordId,
  parseRecord,
  SAFETY_PLAN_PARTS,
  type SafetyPlanItem,
} from '@linden/shared';

import { presentSaveFailure, presentToast, useCommit, usePreferences, useRecords } from '@/hooks';

type Section = SafetyPlanItem['section'];
export type PlanEntry = Pick<SafetyPlanItem, 'text' | 'phone'>;

function containsEntry(
  items: readonly SafetyPlanItem[],
  section: Section,
  { text, phone }: PlanEntry
): boolean {
  return items.some(
    (item) => item.section === section && item.text === text && item.phone === phone
  );
}

function useSuggestions(section: Section): PlanEntry[] {
  const contacts = useRecords('crisisContact');
  const { helplineCountry } = usePreferences().preferences;
  const crisisLine = COUNTRY_HELPLINES.find(
    ({ countryCode }) => countryCode === helplineCountry
  )?.crisisLine;
  const bundledEntries = SAFETY_PLAN_PARTS[section].suggestions.map((text) => ({
    text,
    phone: null,
  }));

  if (section === 'peopleToTell')
    return [...contacts.map(({ label, phone }) => ({ text: label, phone })), ...bundledEntries];
  if (section === 'professionals' && crisisLine)
    return [{ text: crisisLine.name, phone: crisisLine.phone }, ...bundledEntries];
  return bundledEntries;
}

export function usePlanSection(section: Section) {
  const commit = useCommit();
  const items = useRecords('safetyPlanItem').filter((item) => item.section === section);
  const suggestions = useSuggestions(section).filter(
    (entry) => !containsEntry(items, section, entry)
  );

  const addItem = (entry: PlanEntry) =>
    commit(({ safetyPlanItem }) => {
      const timestamp = new Date().toISOString();
      const record = parseRecord('safetyPlanItem', {
        ...entry,
        id: createRecordId(),
        section,
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      return containsEntry(safetyPlanItem, section, record)
        ? []
        : [{ operation: 'save', type: 'safetyPlanItem', record }];
    });

  async function removeItem(record: SafetyPlanItem) {
    await commit([{ operation: 'delete', type: 'safetyPlanItem', id: record.id }]);
    const restoreItem = () => commit([{ operation: 'save', type: 'safetyPlanItem', record }]);
    presentToast('Removed from your plan.', {
      label: 'Undo',
      onPress: () => void restoreItem().catch(presentSaveFailure),
    });
  }

  return { items, suggestions, addItem, removeItem };
}
