declare function setTimeout(callback: () => void, delayMs: number): unknown;

/** Records per unit of bulk work. */
export const SLICE_SIZE = 100;

const MAX_TASK_DURATION_MS = 20;

/** Receives the finished share of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener for a phase that covers the whole operation's range from start to end. */
export function scaleProgress(
  listener: ProgressListener | undefined,
  start: number,
  end: number
): ProgressListener {
  return (fraction) => listener?.(start + fraction * (end - start));
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Await it after each slice of bulk work, with the number of records in that slice. */
export type SliceReporter = (recordCount: number) => Promise<void>;

/** The reporter yields to the event loop when the task has run long, so that touches are handled. */
export function createSliceReporter(totalCount = 0, onProgress?: ProgressListener): SliceReporter {
  let finishedCount = 0;
  let taskStartTime = Date.now();
  return async (recordCount) => {
    finishedCount += recordCount;
    if (Math.abs(Date.now() - taskStartTime) < MAX_TASK_DURATION_MS) return;
    onProgress?.(finishedCount < totalCount ? finishedCount / totalCount : 1);
    await yieldToEventLoop();
    taskStartTime = Date.now();
  };
}

export async function forEachSlice<Item>(
  items: readonly Item[],
  reportSlice: SliceReporter,
  processSlice: (slice: Item[]) => unknown
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    const slice = items.slice(start, start + SLICE_SIZE);
    await processSlice(slice);
    await reportSlice(slice.length);
  }
}
