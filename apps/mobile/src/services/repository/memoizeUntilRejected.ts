/** Shares one promise between all callers. After a rejection, the next call runs initialize again. */
export function memoizeUntilRejected<Result>(
  initialize: () => Promise<Result>
): () => Promise<Result> {
  let promise: Promise<Result> | null = null;
  return () => {
    promise ??= initialize().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
