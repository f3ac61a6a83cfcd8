import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, openStep, pressControls } from '../previewDriver';

const LONGEST_THOUGHT = 'If only I had understood what the consultant was telling us that morning. '
  .repeat(5)
  .slice(0, 300);

export async function submitThought(page, text) {
  await openStep(page, 'L2S3');
  await getControl(page, 'Your thought').fill(text);
  await pressControls(page, 'Continue');
}

export const scenarios = [
  { name: 'thoughts-prompt', open: (page) => openStep(page, 'L2S3') },
  { name: 'thoughts-blank-error', open: (page) => submitThought(page, ' ') },
  { name: 'thoughts-stream', open: (page) => submitThought(page, 'I could have done more') },
  { name: 'thoughts-stream-longest', open: (page) => submitThought(page, LONGEST_THOUGHT) },
  {
    name: 'thoughts-card-saved',
    async open(page) {
      await submitThought(page, 'It was my fault');
      await pressControls(page, 'A plain card', 'Save thought');
    },
  },
  { name: 'thoughts-help-offer', open: (page) => submitThought(page, 'I want to die') },
  { name: 'thoughts-list-empty', open: (page) => pressControls(page, 'Journal', 'Saved thoughts') },
  {
    name: 'thoughts-list-full',
    changes: buildSaveChanges({
      thoughtNote: [
        buildRecord('thoughtNote'),
        buildRecord('thoughtNote', {
          id: 'thought-2',
          text: 'Who will look after me if I get ill?',
          reframed: 'I am noticing the thought: Who will look after me if I get ill?',
          localDate: '2026-06-02',
          createdAt: '2026-06-02T09:00:00.000Z',
        }),
      ],
    }),
    open: (page) => pressControls(page, 'Journal', 'Saved thoughts'),
  },
];
