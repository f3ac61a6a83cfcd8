import path from 'node:path';

import { INDEX_FILE_NAME } from './pages';
import { writePack } from './writePack';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/review-pack');

writePack(OUTPUT_DIRECTORY);
console.log(`Wrote the review pack. Open ${path.join(OUTPUT_DIRECTORY, INDEX_FILE_NAME)}`);
