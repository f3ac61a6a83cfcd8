import { getText, pressControls } from '../previewDriver';

function openShortcut(page, url) {
  return page.evaluate(
    (shortcutUrl) => window.preview.services.shortcuts.receiveUrl(shortcutUrl),
    url
  );
}

export const scenarios = [
  {
    name: 'lock-passcode-removed',
    profile: { lockEnabled: true },
    device: { removePasscode: true },
    async open(page) {
      await pressControls(page, 'Settings');
      await getText(page, 'Needs a passcode on your phone').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'lock-shortcut-calm-now',
    profile: { lockEnabled: true },
    open: (page) => openShortcut(page, 'linden://calm-now'),
    inView: ['Start'],
  },
  {
    name: 'lock-shortcut-help-now',
    profile: { lockEnabled: true },
    open: (page) => openShortcut(page, 'linden://help-now'),
  },
];
