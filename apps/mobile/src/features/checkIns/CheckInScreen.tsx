import { toLocalDate, toLocalTime, type CheckInMoment, type Draft } from '@linden/shared';
import { useState } from 'react';

import { DraftOffer, RecordLoader } from '@/components/forms';
import { useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { CheckInForm } from './CheckInForm';

const NEW_CHECK_IN_FORM = 'newCheckIn';

/** The draft's last change gives the clock time, unless that was on a later day than its own. */
function getDraftMoment({ subject: day, localDate, updatedAt }: Draft): CheckInMoment {
  const localTime = localDate === day ? toLocalTime(new Date(updatedAt)) : null;
  return { localDate: day, localTime, at: updatedAt };
}

/** A new check-in's draft belongs to its day. One from another day is offered, never filled in. */
function NewCheckIn() {
  // Midnight does not replace the form while she is using it.
  const [today, setToday] = useState(() => toLocalDate(new Date()));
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
      originalMoment={resumedDraft && getDraftMoment(resumedDraft)}
      onAppReturn={() => setToday(toLocalDate(new Date()))}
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
  const { checkInId, earlierDate } = route.params ?? {};
  if (earlierDate) {
    return (
      <CheckInForm
        key={earlierDate}
        draftKey={{ form: NEW_CHECK_IN_FORM, subject: earlierDate }}
        storedCheckIn={null}
        originalMoment={null}
        initialDate={earlierDate}
      />
    );
  }

  return (
    <RecordLoader type="checkIn" id={checkInId}>
      {(checkIn) =>
        checkIn ? (
          <CheckInForm
            draftKey={{ form: 'checkIn', subject: checkIn.id }}
            storedCheckIn={checkIn}
            originalMoment={checkIn}
          />
        ) : (
          <NewCheckIn />
        )
      }
    </RecordLoader>
  );
}
