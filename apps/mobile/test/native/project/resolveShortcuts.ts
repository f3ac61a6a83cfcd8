import { createUrlShortcuts } from '@/services/shortcuts/createUrlShortcuts';

/** Returns the shortcuts that the app opens for `urls`. */
export function resolveShortcuts(urls: string[]) {
  const shortcuts = [];
  const service = createUrlShortcuts();
  service.subscribe((shortcut) => shortcuts.push(shortcut));
  for (const url of urls) service.receiveUrl(url);
  return shortcuts;
}
