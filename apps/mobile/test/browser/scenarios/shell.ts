import { createSampleData } from '../../../dev/sampleData';
import { getControl, getText, pressControls, setDeviceState } from '../previewDriver';

export const scenarios = [
  { name: 'welcome', profile: { onboardingDone: false } },
  {
    name: 'welcome-reminders-denied',
    profile: { onboardingDone: false },
    async open(page) {
      await setDeviceState(page, { denyNotifications: true });
      await pressControls(page, /^Reminders/);
      await getText(page, 'Open phone Settings').scrollIntoViewIfNeeded();
    },
  },
  { name: 'startup-error', device: { failReads: true } },
  { name: 'lock', profile: { lockEnabled: true } },
  { name: 'home-empty', profile: { nickname: null } },
  { name: 'home-full', changes: createSampleData() },
  {
    name: 'home-safety-banner',
    async open(page) {
      await pressControls(page, /^Check in,/, 'Very hard');
      await getControl(page, 'Note (optional)').fill('I want to die');
      await pressControls(page, 'Save');
      await getControl(page, 'Try grounding').waitFor();
    },
  },
  { name: 'lessons', changes: createSampleData(), open: (page) => pressControls(page, 'Lessons') },
  {
    name: 'lesson-detail',
    changes: createSampleData(),
    open: (page) => pressControls(page, 'Lessons', /^Lesson 2,/),
  },
  { name: 'settings', open: (page) => pressControls(page, 'Settings') },
  {
    name: 'settings-reminders',
    open: (page) => pressControls(page, 'Settings', /^Reminders/, 'Sunday', /^Time,/),
  },
  {
    name: 'settings-nickname-save-failed',
    async open(page) {
      await setDeviceState(page, { failWrites: true });
      await pressControls(page, 'Settings', /^Nickname/, 'Save');
    },
  },
  {
    name: 'settings-about',
    open: (page) => pressControls(page, 'Settings', 'About and disclaimer'),
  },
  { name: 'settings-privacy', open: (page) => pressControls(page, 'Settings', 'Privacy') },
  {
    name: 'settings-erase',
    open: (page) => pressControls(page, 'Settings', 'Erase all data', 'Erase everything'),
  },
];
