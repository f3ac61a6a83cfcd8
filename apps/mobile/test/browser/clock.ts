/** Friday 8 January 2027, 10:00 local time, as in the Jest tests. */
export const DEFAULT_TIME = '2027-01-08T10:00';

/**
 * Runs in Node and in the page. Shifts Date and lets it keep running. Playwright's own clock also
 * replaces the timers and animation frames, and cannot be taken off a shared page.
 */
function shiftDate(offsetMs) {
  const SystemDate = (globalThis.SystemDate ??= Date);
  const getTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getTime()], newTarget),
    get: (target, key) => (key === 'now' ? getTime : target[key]),
  });
}

function getOffsetMs(time = Date.now()) {
  return new Date(time).getTime() - (globalThis.SystemDate ?? Date).now();
}

export function setProcessClock(time) {
  shiftDate(getOffsetMs(time));
}

/** Gives every page of the context the test process's date and time. */
export function installClock(context) {
  return context.addInitScript(shiftDate, getOffsetMs());
}

/** Sets the date and time of a loaded page until it reloads. Without time, restores the default. */
export function setPageClock(page, time) {
  return page.evaluate(shiftDate, getOffsetMs(time));
}
