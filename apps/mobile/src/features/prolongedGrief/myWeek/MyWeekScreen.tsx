import {
  formatDateWithWeekday,
  getRecordSchema,
  getWeekEndDate,
  hasWeekEnded,
  NOT_EASED_PARTS,
  WEEK_GUIDANCE,
  type LocalDate,
  type WeekEntry,
} from '@linden/shared';
import { useState } from 'react';

import { AppButton, ConfirmDialog, LoadingPage, Page } from '@/components/ui';
import { DoctorNoteLink } from '@/features/doctorNotes';
import { useCurrentHour } from '@/hooks';

import { GuideButton } from '../GuideButton';
import { EmptySlotCard, FilledSlotCard } from './SlotCards';
import { useWeek, useWeekWriter } from './useWeek';

const SLOT_IDS = getRecordSchema('weekItem').shape.id.options;

function isReviewDue(entries: readonly WeekEntry[], today: LocalDate): boolean {
  return entries.some(({ item }) => hasWeekEnded(item, today));
}

function describeWeek(entries: readonly WeekEntry[], today: LocalDate): string {
  if (entries.length === 0) return WEEK_GUIDANCE.introduction;
  if (isReviewDue(entries, today)) return WEEK_GUIDANCE.review;
  return `Until ${formatDateWithWeekday(getWeekEndDate(entries, today))}`;
}

function StopWeekButton() {
  const { dropItems } = useWeekWriter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AppButton label="Stop my week" variant="plain" onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Stop for now?"
        message="Anything still to do will be set aside. You can start again on any day."
        confirmLabel="Stop"
        cancelLabel="Carry on"
        onConfirm={() => dropItems(SLOT_IDS)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

export function MyWeekScreen() {
  const { today } = useCurrentHour();
  const { data: week, hasFailed, retry } = useWeek();
  const { title } = NOT_EASED_PARTS.myWeek;

  if (hasFailed || !week) {
    return <LoadingPage title={title} hasFailed={hasFailed} onRetry={retry} />;
  }
  const { entries } = week;
  const hasStarted = entries.length > 0;
  const showsEmptySlots = !isReviewDue(entries, today);

  return (
    <Page title={title} subtitle={describeWeek(entries, today)}>
      {!hasStarted && <GuideButton partId="myWeek" />}
      {SLOT_IDS.map((slotId) => {
        const entry = entries.find(({ item }) => item.id === slotId);
        return entry ? (
          <FilledSlotCard key={slotId} entry={entry} today={today} />
        ) : (
          showsEmptySlots && <EmptySlotCard key={slotId} slotId={slotId} />
        );
      })}
      {hasStarted && <GuideButton partId="myWeek" />}
      <DoctorNoteLink />
      {hasStarted && <StopWeekButton />}
    </Page>
  );
}
