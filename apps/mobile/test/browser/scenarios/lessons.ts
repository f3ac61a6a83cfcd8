import { getLesson, LESSONS } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getText, openStep, pressControls } from '../previewDriver';

const MAIN_BUTTONS = {
  read: 'Mark complete',
  audio: 'Play',
  bodyScan: 'Play',
  breathing: 'Start',
  unhook: 'Continue',
  values: 'Plan an action',
  journal: 'Save',
  makingRoom: 'Start the guide',
};

const STEPS = LESSONS.flatMap(({ steps }) => steps);
const LESSON = getLesson('L2');

export const scenarios = [
  ...Object.entries(MAIN_BUTTONS).map(([stepType, buttonName]) => ({
    name: `lesson-step-${stepType}`,
    open: (page) => openStep(page, STEPS.find(({ type }) => type === stepType).id),
    inView: [buttonName],
  })),
  {
    name: 'lesson-closing',
    changes: buildSaveChanges({
      stepProgress: LESSON.steps
        .slice(0, -1)
        .map(({ id }) => buildRecord('stepProgress', { stepId: id })),
    }),
    async open(page) {
      await openStep(page, LESSON.steps.at(-1).id);
      await pressControls(page, 'Mark complete');
      await getText(page, LESSON.closing.words).waitFor();
    },
    inView: ['Complete, 100%', LESSON.closing.words, 'Go to Lesson 3'],
  },
];
