import { createSampleData } from '../../../dev/sampleData';
import { getControl, openKeyboard, pressControls, setDeviceState } from '../previewDriver';

const SAFETY_BANNER = /Find someone to talk to$/;

export const scenarios = [
  { name: 'welcome', profile: { onboardingDone: false } },
  {
    name: 'welcome-safety-banner',
    profile: { onboardingDone: false },
    async open(page) {
      await getControl(page, /^First name/).fill('I want to die');
      await openKeyboard(page);
    },
    inView: [SAFETY_BANNER, 'Begin'],
  },
  {
    name: 'welcome-reminders-denied',
    profile: { onboardingDone: false },
    async open(page) {
      await setDeviceState(page, { denyNotifications: true });
      await pressControls(page, /^Reminders/);
    },
    inView: [/^Your phone is not allowing/],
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
    inView: [SAFETY_BANNER, 'Calm now'],
  },
  { name: 'home-night', changes: createSampleData(), time: '2027-01-09T03:00' },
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
    inView: ['Choose a time'],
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
    inView: ['Please type ERASE in capital letters.'],
  },
];
