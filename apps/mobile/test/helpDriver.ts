import { launchWithRecords, pressControl } from './appDriver';
import { createFakeServices } from './fakeServices';
import { DEFAULT_PROFILE } from './fixtures/defaultProfile';

export async function openHelpNow(recordLists = {}) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Help now');
  return services;
}

export async function openHelpNowWhileLocked(recordLists = {}) {
  const services = createFakeServices();
  services.deviceAuth.authenticate.mockResolvedValue(false);
  const profile = [{ ...DEFAULT_PROFILE, lockEnabled: true }];
  await launchWithRecords({ ...recordLists, profile }, services);
  await pressControl('Help now');
  return services;
}
