import {
  CHECK_IN_TAGS,
  fieldSchemas,
  isBlank,
  recordSchemas,
  requireChoice,
  toLocalDate,
  type CheckIn,
  type DraftKey,
} from '@linden/shared';

import { useForm } from '@/components/forms';

import type { CheckInTag } from './labels';

const SCHEMAS = {
  mood: requireChoice(recordSchemas.checkIn.shape.mood, 'Please choose one of these five first.'),
  tags: recordSchemas.checkIn.shape.tags,
  note: fieldSchemas.checkInNote,
};

export interface CheckInFormOptions {
  draftKey: DraftKey;
  /** Null for a new check-in. */
  storedCheckIn: CheckIn | null;
  /** When the check-in was made. Null dates it when it is saved. */
  moment: Pick<CheckIn, 'localDate' | 'at'> | null;
}

export function useCheckInForm({ draftKey, storedCheckIn, moment }: CheckInFormOptions) {
  const form = useForm({
    draftKey,
    schemas: SCHEMAS,
    initialValues: {
      mood: storedCheckIn?.mood ?? null,
      tags: storedCheckIn?.tags ?? [],
      note: storedCheckIn?.note ?? '',
    },
    quotedField: 'note',
  });
  const id = storedCheckIn?.id ?? form.newRecordId;

  function toggleTag(toggledTag: CheckInTag) {
    const { tags } = form.values;
    form.setValues({
      tags: CHECK_IN_TAGS.filter((tag) => tags.includes(tag) !== (tag === toggledTag)),
    });
  }

  const saveCheckIn = () =>
    void form.save(({ mood, tags, note }) => {
      const now = new Date();
      const record = {
        id,
        mood,
        tags,
        note: isBlank(note) ? null : note,
        localDate: moment?.localDate ?? toLocalDate(now),
        at: moment?.at ?? now.toISOString(),
        updatedAt: now.toISOString(),
      };
      return [{ operation: 'save', type: 'checkIn', record }];
    });

  const deleteCheckIn = () =>
    void form.remove(() => [{ operation: 'delete', type: 'checkIn', id }]);

  return { ...form, toggleTag, saveCheckIn, deleteCheckIn };
}
