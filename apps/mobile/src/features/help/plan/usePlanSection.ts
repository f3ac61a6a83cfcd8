import {
  createRecordId,
  parseRecord,
  SAFETY_PLAN_PARTS,
  type SafetyPlanItem,
} from '@linden/shared';

import { presentSaveFailure, presentToast, useCommit, useRecords } from '@/hooks';

import { useCountry } from '../countries/useCountry';

type Section = SafetyPlanItem['section'];
export type PlanEntry = Pick<SafetyPlanItem, 'text' | 'phone'>;

function isSameEntry(left: PlanEntry, right: PlanEntry): boolean {
  return left.text === right.text && left.phone === right.phone;
}

function useSuggestions(section: Section): PlanEntry[] {
  const contacts = useRecords('crisisContact');
  const crisisLine = useCountry().country?.crisisLine;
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
  const suggestions = useSuggestions(section);
  const typedItems = items.filter((item) => !suggestions.some((entry) => isSameEntry(entry, item)));
  const choices = [...suggestions, ...typedItems].map((entry) => ({
    entry,
    savedItem: items.find((item) => isSameEntry(item, entry)),
  }));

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
      const isDuplicate = safetyPlanItem.some(
        (item) => item.section === section && isSameEntry(item, record)
      );
      return isDuplicate ? [] : [{ operation: 'save', type: 'safetyPlanItem', record }];
    });

  async function removeItem(record: SafetyPlanItem) {
    await commit([{ operation: 'delete', type: 'safetyPlanItem', id: record.id }]);
    // A suggestion stays on screen, but typed text would be gone.
    if (!typedItems.includes(record)) return;

    const restoreItem = () => commit([{ operation: 'save', type: 'safetyPlanItem', record }]);
    presentToast('Removed from your plan.', {
      label: 'Undo',
      onPress: () => void restoreItem().catch(presentSaveFailure),
    });
  }

  return { choices, addItem, removeItem };
}

export type PlanSection = ReturnType<typeof usePlanSection>;
