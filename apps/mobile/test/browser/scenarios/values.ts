import { createSampleData } from '../../../dev/sampleData';
import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { openStep, pressControls } from '../previewDriver';

const OPEN_VALUES = ['Journal', /^Values & Actions/];

const changes = [
  ...createSampleData(),
  ...buildSaveChanges({
    value: [buildRecord('value', { label: 'Keeping the garden going', isCustom: true })],
    action: [
      buildRecord('action', { text: 'Water the roses' }),
      buildRecord('action', {
        id: 'action-2',
        text: 'Ask Ruth to help me clear out the shed',
        status: 'dropped',
        doneAt: null,
      }),
    ],
  }),
];

export const scenarios = [
  { name: 'values-empty', open: (page) => pressControls(page, ...OPEN_VALUES) },
  {
    name: 'values-full',
    changes,
    open: (page) => pressControls(page, ...OPEN_VALUES, /^Earlier actions/),
  },
  {
    name: 'values-picker',
    changes,
    open: (page) => pressControls(page, ...OPEN_VALUES, 'Choose values'),
  },
  { name: 'values-step', changes: createSampleData(), open: (page) => openStep(page, 'L3S3') },
  {
    name: 'values-action-new-invalid',
    async open(page) {
      await openStep(page, 'L3S5');
      await pressControls(page, 'Friendship', 'Add an action for Friendship', 'Save');
    },
  },
  {
    name: 'values-action-edit',
    changes,
    open: (page) => pressControls(page, ...OPEN_VALUES, 'Edit Call my sister'),
  },
];
