import {
  CHECK_IN_TAGS,
  fieldSchemas,
  getRecordSchema,
  isBlank,
  requireChoice,
  resolveCheckInMoment,
  toLocalDate,
  type CheckIn,
  type CheckInMoment,
  type CheckInTag,
  type DraftKey,
  type LocalDate,
  type MomentChoices,
} from '@linden/shared';
import { useState } from 'react';

import { useForm } from '@/components/forms';

/** originalDate stays valid even when travel or a wrong clock has put it after today. */
function createSchemas(originalDate: LocalDate | undefined) {
  const { mood, tags, localDate, localTime } = getRecordSchema('checkIn').shape;
  const isAllowedDate = (date: LocalDate) =>
    date === originalDate || date <= toLocalDate(new Date());
  return {
    mood: requireChoice(mood, 'Please choose one of these five first.'),
    tags,
    note: fieldSchemas.checkInNote,
    localDate: localDate.refine(isAllowedDate, 'Please choose today or an earlier day.').nullable(),
    localTime,
  };
}

export interface CheckInFormOptions {
  draftKey: DraftKey;
  /** Null for a new check-in. */
  storedCheckIn: CheckIn | null;
  /** When the check-in or its resumed draft was made. Null dates it when it is saved. */
  originalMoment: CheckInMoment | null;
  /** A day that she chose before the form opened. */
  initialDate?: LocalDate;
}

export function useCheckInForm({
  draftKey,
  storedCheckIn,
  originalMoment,
  initialDate,
}: CheckInFormOptions) {
  const [schemas] = useState(() => createSchemas(originalMoment?.localDate));
  const form = useForm({
    draftKey,
    schemas,
    initialValues: {
      mood: storedCheckIn?.mood ?? null,
      tags: storedCheckIn?.tags ?? [],
      note: storedCheckIn?.note ?? '',
      localDate: initialDate ?? null,
      localTime: null,
    },
    quotedField: 'note',
  });
  const id = storedCheckIn?.id ?? form.newRecordId;

  /** A draft that was started on initialDate has no localDate of its own. */
  function resolveMoment({ localDate, localTime }: MomentChoices, now: Date) {
    const choices = { localDate: localDate ?? initialDate ?? null, localTime };
    return resolveCheckInMoment(originalMoment, choices, now);
  }

  function toggleTag(toggledTag: CheckInTag) {
    const { tags } = form.values;
    form.setValues({
      tags: CHECK_IN_TAGS.filter((tag) => tags.includes(tag) !== (tag === toggledTag)),
    });
  }

  const saveCheckIn = () =>
    void form.save(({ mood, tags, note, ...momentChoices }) => {
      const now = new Date();
      const record = {
        id,
        mood,
        tags,
        note: isBlank(note) ? null : note,
        ...resolveMoment(momentChoices, now),
        updatedAt: now.toISOString(),
      };
      return [{ operation: 'save', type: 'checkIn', record }];
    });

  const deleteCheckIn = () =>
    void form.remove(() => [{ operation: 'delete', type: 'checkIn', id }]);

  return { ...form, resolveMoment, toggleTag, saveCheckIn, deleteCheckIn };
}
