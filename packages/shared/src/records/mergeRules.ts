export interface MergeContext {
  /** The time of the restore, as an ISO timestamp. */
  now: string;
  /** True when the user changed this setting back to its default on this phone. */
  wasReset: (field: string) => boolean;
}

/** Returns the record to keep, or the stored record and a copy under another key. */
export type MergeRule<Item> = (
  stored: Item,
  incoming: Item,
  context: MergeContext
) => Item | [stored: Item, copy: Item];

const COPY_ID_SEPARATOR = '_copy_';
const MAX_ORIGINAL_ID_LENGTH = 48;

/** Compares fields or parsed records, whose keys are always in schema order. */
export function areEqualAsJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** A timestamp after now came from a wrong clock, so it is never the later one. */
export function isLaterTimestamp(candidate: string, other: string, now: string): boolean {
  return candidate <= now && (candidate > other || other > now);
}

export function keepStored<Item>(stored: Item): Item {
  return stored;
}

export function keepNewer<Item extends { updatedAt: string }>(
  stored: Item,
  incoming: Item,
  { now }: MergeContext
): Item {
  return isLaterTimestamp(incoming.updatedAt, stored.updatedAt, now) ? incoming : stored;
}

/** Returns the id of the record that keepBothTexts copied, or id itself for any other record. */
export function getOriginalId(id: string): string {
  const separatorIndex = id.indexOf(COPY_ID_SEPARATOR);
  return separatorIndex === -1 ? id : id.slice(0, separatorIndex);
}

/** Keeps both records, unless the newer text contains the older. */
export function keepBothTexts<Item extends { id: string; text: string; updatedAt: string }>(
  stored: Item,
  incoming: Item,
  context: MergeContext
): Item | [Item, Item] {
  const newer = keepNewer(stored, incoming, context);
  const older = newer === stored ? incoming : stored;
  if (newer.text.includes(older.text.trim())) return newer;
  // The id is deterministic, so that a second restore finds the copy.
  const idPrefix = getOriginalId(incoming.id).slice(0, MAX_ORIGINAL_ID_LENGTH);
  const idSuffix = Date.parse(incoming.updatedAt).toString(36);
  return [stored, { ...incoming, id: idPrefix + COPY_ID_SEPARATOR + idSuffix }];
}

/** Returns one text that contains both, or keptText when that would exceed maxLength. */
export function combineTexts(keptText: string, droppedText: string, maxLength: number): string {
  if (keptText.includes(droppedText)) return keptText;
  if (droppedText.includes(keptText)) return droppedText;
  const joinedText = `${keptText} / ${droppedText}`;
  return joinedText.length <= maxLength ? joinedText : keptText;
}

/** Takes the backup's value for each field that is empty or an untouched default on the phone. */
export function mergeSettings<Item extends Record<string, unknown>>(
  defaults: object,
  stored: Item,
  incoming: Item,
  { wasReset }: MergeContext
): Item {
  const merged: Record<string, unknown> = { ...stored };
  for (const [field, defaultValue] of Object.entries(defaults)) {
    const isEmpty = stored[field] === null || stored[field] === '';
    const isUntouched = areEqualAsJson(stored[field], defaultValue) && !wasReset(field);
    if (isEmpty || isUntouched) merged[field] = incoming[field];
  }
  return merged as Item;
}
