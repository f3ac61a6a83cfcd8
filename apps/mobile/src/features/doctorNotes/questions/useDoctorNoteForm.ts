import {
  DOCTOR_QUESTIONS,
  doctorNoteFormSchemas,
  estimateLossDate,
  getLossPeriod,
  isBlank,
  LOSS_PERIODS,
  toLocalDate,
  type DoctorNote,
  type DraftKey,
  type ValidValues,
} from '@linden/shared';

import { useForm } from '@/components/forms';
import { useCurrentHour, useSettings } from '@/hooks';

export function getNoteDraftKey(noteId: string | null): DraftKey {
  return { form: 'doctorNote', subject: noteId ?? '' };
}

function createNote(
  { lossPeriod, answerIds, requestIds, customRequest }: ValidValues<typeof doctorNoteFormSchemas>,
  id: string,
  storedNote: DoctorNote | null
): DoctorNote {
  const now = new Date();
  const localDate = storedNote?.localDate ?? toLocalDate(now);
  const period = LOSS_PERIODS.find(({ label }) => label === lossPeriod);
  const answerEntries = DOCTOR_QUESTIONS.flatMap((question, index) => {
    const answerId = answerIds[index];
    return answerId ? [[question.id, answerId] as const] : [];
  });
  return {
    id,
    estimatedLossDate: period ? estimateLossDate(period, localDate) : null,
    answers: Object.fromEntries(answerEntries),
    requestIds,
    customRequest: isBlank(customRequest) ? null : customRequest,
    localDate,
    createdAt: storedNote?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** A new note starts with the time since the death from About you, and no other answer. */
export function useDoctorNoteForm(storedNote: DoctorNote | null) {
  const { today } = useCurrentHour();
  const [lossDetails] = useSettings('lossDetails');
  const { estimatedLossDate } = storedNote ?? lossDetails;
  const form = useForm({
    draftKey: getNoteDraftKey(storedNote?.id ?? null),
    schemas: doctorNoteFormSchemas,
    initialValues: {
      lossPeriod:
        estimatedLossDate && getLossPeriod(estimatedLossDate, storedNote?.localDate ?? today).label,
      answerIds: DOCTOR_QUESTIONS.map(({ id }) => storedNote?.answers[id] ?? null),
      firstAnswerDate: storedNote?.localDate ?? null,
      requestIds: storedNote?.requestIds ?? [],
      customRequest: storedNote?.customRequest ?? '',
    },
    isGuarded: false,
  });
  const noteId = storedNote?.id ?? form.newRecordId;

  const firstAnswerDate = form.values.firstAnswerDate ?? form.restoredDraft?.localDate ?? null;

  function setAnswer(questionIndex: number, answerId: string | null) {
    const answerIds = form.values.answerIds.map((id, index) =>
      index === questionIndex ? answerId : id
    );
    const isEmpty = !storedNote && answerIds.every((id) => id === null);
    form.setValues({ answerIds, firstAnswerDate: isEmpty ? null : (firstAnswerDate ?? today) });
  }

  const saveNote = () =>
    form.save(
      (values) => [
        { operation: 'save', type: 'doctorNote', record: createNote(values, noteId, storedNote) },
      ],
      { after: 'stay' }
    );

  return { ...form, noteId, firstAnswerDate, setAnswer, saveNote };
}

export type DoctorNoteForm = ReturnType<typeof useDoctorNoteForm>;
