import { createSampleData } from '../../../dev/sampleData';
import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, openStep, pressControls } from '../previewDriver';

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
    name: 'values-step-planned',
    async open(page) {
      await openStep(page, 'L3S3');
      await pressControls(page, 'Nature');
      await getControl(page, 'Add an action for Nature').waitFor();
      await pressControls(page, 'Plan an action', 'Water the plants', 'Save');
      await getControl(page, 'Edit Water the plants').waitFor();
    },
    inView: ['Edit Water the plants', /^Saved in Journal/, 'Mark complete'],
  },
  {
    name: 'values-action-offered',
    changes: buildSaveChanges({ value: [buildRecord('value')] }),
    open: (page) =>
      pressControls(
        page,
        /^Hard moments/,
        /^Left out or overlooked/,
        'Plan to get in touch',
        'Save'
      ),
    inView: ['Friendship', 'Please tap a word to keep it under.'],
  },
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
