import { LESSONS } from '@linden/shared';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, getText, launchApp, listRecords, pressControls } from './previewDriver';

async function playRecording(page, controlName = 'Play') {
  await pressControls(page, controlName);
  await expect(getControl(page, /^0:(?!00)\d\d of /)).toBeVisible();
}

const ACTIONS_BY_STEP_TYPE = {
  read: (page) => expect(getControl(page, /^Listen/)).toBeVisible(),
  audio: (page) => playRecording(page),
  bodyScan: (page) => playRecording(page),
  async breathing(page) {
    await pressControls(page, 'Start');
    await expect(getText(page, /^1:5\d$/)).toBeVisible();
    await pressControls(page, 'Stop');
  },
  async unhook(page) {
    await getControl(page, 'Your thought').fill('It was my fault');
    await pressControls(page, 'Continue', 'Save thought');
  },
  async values(page, step) {
    if (step.id === 'L3S3') await pressControls(page, 'Family');
    await pressControls(page, 'Add an action for Family');
    await getControl(page, 'One small action').fill('Call my sister');
    await pressControls(page, 'Save');
  },
  journal: (page) => getControl(page, 'Your words').fill('The house is very quiet.'),
  async makingRoom(page) {
    await pressControls(page, 'Longing', '6 out of 10');
    await playRecording(page, 'Start the guide');
  },
};

test('all 28 steps can be completed from Welcome, and the progress survives a reload', async ({
  page,
}) => {
  test.slow();
  await launchApp(page);
  await pressControls(page, 'Begin', 'Lessons');

  for (const lesson of LESSONS) {
    await pressControls(page, new RegExp(`^Lesson ${lesson.order},`));
    for (const step of lesson.steps) {
      await getText(page, step.title).click();
      await ACTIONS_BY_STEP_TYPE[step.type](page, step);
      await pressControls(page, 'Mark complete');
    }
    await expect(getText(page, 'Complete, 100%')).toBeVisible();
    await pressControls(page, 'Back');
  }
  await page.reload();

  await expect(getText(page, '5 of 5 lessons complete')).toBeVisible();
  await expect(getText(page, 'Revisit any lesson')).toBeVisible();
  const expectedCounts = {
    stepProgress: 28,
    journalEntry: 7,
    thoughtNote: 2,
    action: 3,
    exerciseSession: 4,
  };
  for (const [recordType, expectedCount] of Object.entries(expectedCounts)) {
    expect(await listRecords(page, recordType), recordType).toHaveLength(expectedCount);
  }
});
