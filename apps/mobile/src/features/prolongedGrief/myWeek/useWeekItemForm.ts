import {
  buildWeekItemSave,
  fieldSchemas,
  findValueByLabel,
  requireChoice,
  WEEK_SLOTS,
  type Week,
  type WeekItem,
} from '@linden/shared';
import { useState } from 'react';

import { useForm } from '@/components/forms';
import { useRecords } from '@/hooks';

const SCHEMAS = {
  text: fieldSchemas.actionText,
  valueLabel: requireChoice(fieldSchemas.valueLabel, 'Please tap a word to keep it under.'),
};

interface Idea {
  text: string;
  valueLabel: string;
}

/** For an action that came from an idea, that idea's smaller version is listed first. */
function listSmallerIdeas(slotId: WeekItem['id'], previousText: string): Idea[] {
  return [...WEEK_SLOTS[slotId].ideas]
    .sort(
      (first, second) => Number(second.text === previousText) - Number(first.text === previousText)
    )
    .map(({ smallerText, valueLabel }) => ({ text: smallerText, valueLabel }))
    .filter(({ text }) => text !== previousText);
}

/** Preselects a value only if it is already hers. A new one is created only once she has tapped it. */
export function useWeekItemForm(slotId: WeekItem['id'], week: Week) {
  const slot = WEEK_SLOTS[slotId];
  const values = useRecords('value');
  // Read once, because saving fills the slot while the screen is still closing.
  const [previousAction] = useState(week.entries.find(({ item }) => item.id === slotId)?.action);
  const initialValue =
    values.find(({ id }) => id === previousAction?.valueId) ??
    findValueByLabel(values, slot.valueLabel);
  const form = useForm({
    draftKey: { form: 'weekItem', subject: slotId },
    schemas: SCHEMAS,
    initialValues: { text: '', valueLabel: initialValue?.label ?? null },
  });
  const ideas: readonly Idea[] = previousAction
    ? listSmallerIdeas(slotId, previousAction.text)
    : slot.ideas;

  const selectIdea = ({ text, valueLabel }: Idea) =>
    form.setValues({
      text,
      valueLabel: findValueByLabel(values, valueLabel)?.label ?? form.values.valueLabel,
    });

  const saveItem = () =>
    void form.save((fields, cache) =>
      buildWeekItemSave(
        { ...fields, slotId, newActionId: form.newRecordId },
        week,
        cache.value,
        new Date()
      )
    );

  return { ...form, previousAction, ideas, selectIdea, saveItem };
}
