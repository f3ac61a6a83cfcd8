import type { CheckIn } from '../records';
import { parseLocalDate, toLocalDate, type LocalDate } from '../rules/localDate';
import { parseLocalTime, toLocalTime } from '../rules/time';

export type CheckInMoment = Pick<CheckIn, 'localDate' | 'localTime' | 'at'>;

/** What she chose in the form. Null leaves that part as it is. */
export interface MomentChoices {
  localDate: LocalDate | null;
  localTime: string | null;
}

/**
 * Returns the clock time to show, or null for a check-in added on a later day. Version 1 stored no
 * clock time, so its timestamp is read in the current time zone.
 */
export function getCheckInTime({ localDate, localTime, at }: CheckInMoment): string | null {
  if (localTime !== null) return localTime;
  const date = new Date(at);
  return toLocalDate(date) === localDate ? toLocalTime(date) : null;
}

/** `at` never passes now, because a check-in in the future is ignored. */
function buildMoment(localDate: LocalDate, localTime: string | null, now: Date): CheckInMoment {
  if (localTime === null) return { localDate, localTime, at: now.toISOString() };
  const time = parseLocalTime(localTime);
  const chosenMs = parseLocalDate(localDate).setHours(time.getHours(), time.getMinutes());
  return { localDate, localTime, at: new Date(Math.min(chosenMs, now.getTime())).toISOString() };
}

/** original is null for a new check-in, which is dated now unless she chose otherwise. */
export function resolveCheckInMoment(
  original: CheckInMoment | null,
  choices: MomentChoices,
  now: Date
): CheckInMoment {
  const base = original ?? {
    localDate: toLocalDate(now),
    localTime: toLocalTime(now),
    at: now.toISOString(),
  };
  const localDate = choices.localDate ?? base.localDate;
  if (localDate === base.localDate && choices.localTime === null) {
    return { localDate, localTime: base.localTime, at: base.at };
  }
  return buildMoment(localDate, choices.localTime ?? (original && getCheckInTime(original)), now);
}
