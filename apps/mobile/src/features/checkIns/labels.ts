import {
  formatLocalTime,
  getCheckInTime,
  type CheckInMoment,
  type CheckInTag,
} from '@linden/shared';

export const TAG_LABELS: Record<CheckInTag, string> = {
  sad: 'Sad',
  anxious: 'Anxious',
  angry: 'Angry',
  lonely: 'Lonely',
  numb: 'Numb',
  calm: 'Calm',
  hopeful: 'Hopeful',
};

export function formatCheckInTime(moment: CheckInMoment): string | null {
  const localTime = getCheckInTime(moment);
  return localTime && formatLocalTime(localTime);
}
