import { launchWithRecords, pressControl } from '@test/appDriver';
import { listPlayingAssets } from '@test/audioDriver';
import { openNotEased } from '@test/careDriver';

test.each([
  [/^My week/, 'lesson_my_week'],
  [/^Things I keep away from/, 'lesson_small_steps'],
])('the guide of %s plays until Stop', async (partName, audioAsset) => {
  const services = await launchWithRecords();
  await openNotEased(partName, 'Hear how it works');
  expect(listPlayingAssets(services)).toEqual([audioAsset]);

  await pressControl('Stop');
  expect(listPlayingAssets(services)).toEqual([]);
});
