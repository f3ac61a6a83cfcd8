import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

export const scenarios = [
  {
    name: 'about-you',
    changes: buildSaveChanges({
      lossDetails: [buildRecord('lossDetails')],
      importantDate: [
        buildRecord('importantDate'),
        buildRecord('importantDate', {
          id: 'date-2',
          label: "José's birthday",
          date: '1950-09-14',
        }),
      ],
    }),
    open: (page) => pressControls(page, 'Settings', /^About you/),
  },
  {
    name: 'about-you-date-invalid',
    open: (page) => pressControls(page, 'Settings', /^About you/, 'Add a date', 'Save'),
  },
];
