import { createSampleHistory } from '../../../dev/sampleData';
import { getControl, pressControls } from '../previewDriver';

const changes = createSampleHistory(30);

export const scenarios = [
  { name: 'check-in-new', open: (page) => pressControls(page, /^Check in,/, 'Hard') },
  {
    name: 'check-in-lowest-mood',
    async open(page) {
      await pressControls(page, /^Check in,/, 'Very hard', 'Save');
      await getControl(page, 'Try grounding').waitFor();
    },
  },
  {
    name: 'check-in-edit',
    changes: createSampleHistory(1),
    open: (page) => pressControls(page, 'History', /, Edit$/),
  },
  { name: 'check-in-history-empty', open: (page) => pressControls(page, 'History') },
  { name: 'check-in-history-full', changes, open: (page) => pressControls(page, 'History') },
];
