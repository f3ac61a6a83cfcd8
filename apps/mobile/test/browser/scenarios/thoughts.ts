import { getStep } from '@linden/shared';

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
  {
    name: 'thoughts-stream',
    open: (page) => submitThought(page, 'I could have done more'),
    inView: [/^I am noticing/, /^Watch it/, 'Let it float by', 'Save thought'],
  },
  {
    name: 'thoughts-stream-longest',
    open: (page) => submitThought(page, LONGEST_THOUGHT),
    inView: [/^Watch it/, 'Let it float by'],
  },
  {
    name: 'thoughts-stream-floated',
    profile: { reduceMotion: true },
    async open(page) {
      await submitThought(page, LONGEST_THOUGHT);
      await pressControls(page, 'Let it float by');
    },
    inView: [/^It may come round again/, 'Save thought', 'Mark complete'],
  },
  {
    name: 'thoughts-card-saved',
    async open(page) {
      await submitThought(page, 'It was my fault');
      await pressControls(page, 'A plain card', 'Save thought');
    },
    inView: [/^Your thought is saved/, 'Mark complete'],
  },
  {
    name: 'thoughts-reopened-saved',
    async open(page) {
      await submitThought(page, 'It was my fault');
      await pressControls(page, 'Save thought', 'Leave', new RegExp(`^${getStep('L2S3').title}`));
    },
    inView: [/^Your thought is saved/, 'Mark complete'],
  },
  {
    name: 'thoughts-help-offer',
    open: (page) => submitThought(page, 'I will kill myself at work tomorrow'),
    inView: ['That is a lot to carry alone', 'Open Help now'],
  },
  {
    name: 'thoughts-leaf-prompt',
    open: (page) => pressControls(page, 'Journal', 'Saved thoughts', 'Notice a thought'),
    inView: ['Continue'],
  },
  {
    name: 'thoughts-leaf-again',
    changes: buildSaveChanges({ thoughtNote: [buildRecord('thoughtNote')] }),
    open: (page) => pressControls(page, 'Journal', 'Saved thoughts', /^Put it on the stream/),
    inView: [/^I am noticing/, 'Let it float by'],
  },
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
