import path from 'node:path';

// Registers the driver's hooks for the whole batch, not only for the first file that imports it.
import '../appDriver';
import { listScreenTests } from './listScreenTests';

const BATCH_COUNT = 4;

/** Defines the tests of several screen test files, so that they load and warm up the app once. */
export function defineBatch(batchIndex) {
  const filePaths = listScreenTests().filter((_, index) => index % BATCH_COUNT === batchIndex);
  for (const filePath of filePaths) {
    describe(path.relative(process.cwd(), filePath), () => {
      afterAll(() => {
        jest.restoreAllMocks();
      });
      jest.requireActual(filePath);
    });
  }
}
