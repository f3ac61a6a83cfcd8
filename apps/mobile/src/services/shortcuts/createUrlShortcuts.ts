import { createEventBuffer } from '../links/createEventBuffer';
import type { Shortcut, Shortcuts } from './Shortcuts';

/** Matched whole, so that a URL can carry no parameter. The scheme is not registered. */
const SHORTCUTS_BY_URL = new Map<string, Shortcut>([
  ['linden://calm-now', 'CalmNow'],
  ['linden://help-now', 'HelpNow'],
]);

export function createUrlShortcuts(): Shortcuts & { receiveUrl(url: string): void } {
  const { emit, subscribe } = createEventBuffer<Shortcut>();
  return {
    subscribe,
    receiveUrl(url) {
      const shortcut = SHORTCUTS_BY_URL.get(url);
      if (shortcut) emit(shortcut);
    },
  };
}
