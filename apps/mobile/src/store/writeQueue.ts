/** Returns a function that runs each write after the previous one has settled. */
export function createWriteQueue() {
  let lastWrite: Promise<unknown> = Promise.resolve();
  return <Result>(write: () => Promise<Result>): Promise<Result> => {
    const result = lastWrite.then(write, write);
    lastWrite = result;
    return result;
  };
}
