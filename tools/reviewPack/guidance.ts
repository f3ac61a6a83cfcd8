import type { Html } from '../../packages/shared/src';
import { formatTable } from './blocks';

/** Formats "firstStep" as "First step". */
function formatKey(key: string): string {
  const words = key.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Tabulates a tool's on-screen sentences, labelled by their keys so that a new one is included. */
export function formatGuidance(guidance: Readonly<Record<string, string>>): Html {
  return formatTable(
    ['Subject', 'The words'],
    Object.entries(guidance).map(([key, text]) => [formatKey(key), text])
  );
}
