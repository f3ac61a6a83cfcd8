import {
  createPlanItemAddChanges,
  createPlanItemDeleteChanges,
  isSamePlanEntry,
  SAFETY_PLAN_PARTS,
  type PlanEntry,
  type SafetyPlanItem,
} from '@linden/shared';

import { presentSaveFailure, useCommit, useRecords } from '@/hooks';

import { useCountry } from '../countries/useCountry';

type Section = SafetyPlanItem['section'];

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

/** Splits a section into suggestions, which a tap toggles, and custom items, which a tap edits. */
export function usePlanSection(section: Section) {
  const commit = useCommit();
  const items = useRecords('safetyPlanItem').filter((item) => item.section === section);
  const suggestions = useSuggestions(section).map((entry) => ({
    entry,
    savedItem: items.find((item) => isSamePlanEntry(item, entry)),
  }));
  const customItems = items.filter(
    (item) => !suggestions.some(({ savedItem }) => savedItem === item)
  );

  function toggleSuggestion({ entry, savedItem }: (typeof suggestions)[number]) {
    commit((records) =>
      savedItem
        ? createPlanItemDeleteChanges(savedItem.id)
        : createPlanItemAddChanges(records, { ...entry, section })
    ).catch(presentSaveFailure);
  }

  return { suggestions, customItems, toggleSuggestion };
}
