import type { TimeLimit } from '../types';

/** For a limit that is reported to exist, but was not read on the responsible body's own page. */
export const UNCONFIRMED_TIME_LIMIT: TimeLimit = {
  text: 'Ask soon: there is a time limit.',
  sources: [],
};

/** For when no page said whether there is a limit. */
export const UNKNOWN_TIME_LIMIT: TimeLimit = {
  text: 'Ask soon, in case there is a time limit.',
  sources: [],
};
