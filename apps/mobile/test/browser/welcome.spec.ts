import { test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText, launchApp } from './previewDriver';

test('all of Welcome is in view on an ordinary phone', async ({ page }) => {
  await launchApp(page);

  await expectInView(getText(page, /^Linden does not replace/));
  await expectInView(getText(page, 'All your data stays on this phone.'));
  for (const name of [/^First name/, /^Reminders/, /^Used Linden before/, 'Bigger text', 'Begin']) {
    await expectInView(getControl(page, name));
  }
});
