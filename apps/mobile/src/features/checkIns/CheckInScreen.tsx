import { parseLocalDate, toLocalDate, type Draft } from '@linden/shared';
import { useState } from 'react';

import { DraftOffer, RecordLoader } from '@/components/forms';
import { useAppStateListener, useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { CheckInForm } from './CheckInForm';

const NEW_CHECK_IN_FORM = 'newCheckIn';

/** The time of the draft's last change, or noon if that was on a later day than its own. */
function getDraftMoment({ subject: day, localDate, updatedAt }: Draft) {
  return { localDate: day, at: localDate === day ? updatedAt : parseLocalDate(day).toISOString() };
}

/** A new check-in's draft belongs to its day. One from another day is offered, never filled in. */
function NewCheckIn() {
  // Midnight does not replace the form while she is using it.
  const [today, setToday] = useState(() => toLocalDate(new Date()));
  useAppStateListener((appState) => appState === 'active' && setToday(toLocalDate(new Date())));
  const [resumedDraft, setResumedDraft] = useState<Draft | null>(null);
  const day = resumedDraft?.subject ?? today;
  const offeredDraft = useRecords('draft').findLast(
    ({ form, subject }) => form === NEW_CHECK_IN_FORM && subject !== day
  );

  return (
    <CheckInForm
      key={day}
      draftKey={{ form: NEW_CHECK_IN_FORM, subject: day }}
      storedCheckIn={null}
      moment={resumedDraft && getDraftMoment(resumedDraft)}
    >
      {offeredDraft && !resumedDraft && (
        <DraftOffer
          label="An unsaved check-in from"
          draft={offeredDraft}
          localDate={offeredDraft.subject}
          excerpt={offeredDraft.fields['note']}
          acceptLabel="Finish it"
          onAccept={() => setResumedDraft(offeredDraft)}
        />
      )}
    </CheckInForm>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  return (
    <RecordLoader type="checkIn" id={route.params?.checkInId}>
      {(checkIn) =>
        checkIn ? (
          <CheckInForm
            draftKey={{ form: 'checkIn', subject: checkIn.id }}
            storedCheckIn={checkIn}
            moment={checkIn}
          />
        ) : (
          <NewCheckIn />
        )
      }
    </RecordLoader>
  );
}
